import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/hooks/common/useToast';
import { renderHookWithProviders } from '@/testing/render';

const onActionPress = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers();
  const { result } = await renderHookWithProviders(useToast);
  act(() => result.current({ message: 'Removed', actionLabel: 'Undo', onActionPress }));
});

it('runs its action and closes', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onActionPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

it('closes by itself', async () => {
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.queryByText('Removed')).toBeNull();
});

it('is announced to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Removed');
});
