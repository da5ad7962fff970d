import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/render';

import { ModalFrame } from '../ModalFrame';
import { Text } from '../Text';

it('closes its window while another screen covers its own', async () => {
  const { navigationRef } = await renderWithProviders(
    <ModalFrame visible label="Filters" onClose={jest.fn()}>
      <Text>Wool</Text>
    </ModalFrame>,
  );
  expect(screen.getByText('Wool')).toBeOnTheScreen();

  await act(async () => navigationRef.navigate('SignIn'));

  expect(screen.queryByText('Wool', { includeHiddenElements: true })).toBeNull();
});
