import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button, presses it, and flushes the updates that follow from resolved promises. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}
