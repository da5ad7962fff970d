import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Waits for a button, presses it, and flushes the updates that follow from resolved promises. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

/** Presses a button twice before the next render. A dialog's button is the last of its name. */
export async function doubleTapButton(name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', { name })).slice(-1);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Calls every AppState listener with `status`, and flushes the updates that follow. */
export async function changeAppState(status: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}
