import { act } from '@testing-library/react-native';

import { createFakePush } from '@/testing/fakes/push';
import { renderHookWithProviders } from '@/testing/render';

import { usePushTaps } from '../usePushTaps';

it.each([
  [{ orderId: '7' }, { name: 'OrderDetail', params: { orderId: '7' } }],
  [{}, { name: 'Home' }],
])('a tap with the data %j shows %j', async (data, expectedRoute) => {
  const push = createFakePush();
  const { navigationRef } = await renderHookWithProviders(usePushTaps, { services: { push } });

  await act(async () => push.tap(data));

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});
