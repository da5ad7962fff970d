import { fireEvent, screen } from '@testing-library/react-native';

import { useToast } from '@/hooks/common/useToast';
import { pressButton } from '@/testing/interactions';
import { renderWithProviders } from '@/testing/render';
import { spacing } from '@/theme';

import { BottomBar } from '../BottomBar';
import { Button } from '../Button';

function SaveBar() {
  const showToast = useToast();
  return (
    <BottomBar testID="bar">
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
    </BottomBar>
  );
}

it('keeps a toast above its measured height', async () => {
  await renderWithProviders(<SaveBar />);
  fireEvent(screen.getByTestId('bar'), 'layout', { nativeEvent: { layout: { height: 180 } } });

  await pressButton('Save');

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 180 + spacing.md });
});
