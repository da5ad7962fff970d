import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { RoomPreviewScreen } from '@/screens/RoomPreviewScreen';
import type { ArViewProps } from '@/services/ar';
import type { Services } from '@/services/types';
import { arGuideCompleted } from '@/store/arGuideSlice';
import { unitSystemChanged } from '@/store/preferencesSlice';

import { buildRug, buildVariant } from './catalogBuilders';
import { pressButton } from './interactions';
import { mockApi } from './mockApi';
import { renderScreen } from './render';

const PREVIEW_RUG = buildRug({
  id: '1',
  name: 'Neela',
  shape: 'rectangle',
  variants: [
    buildVariant({ id: '11', widthCm: 160, lengthCm: 230, priceCents: 54_900 }),
    buildVariant({ id: '12', widthCm: 240, lengthCm: 300, priceCents: 109_000 }),
  ],
});

/** Opens Room Preview on the 160 × 230 variant, in centimeters. */
export async function renderRoomPreview(
  services: Partial<Services> = {},
  { isFirstUse = false } = {},
) {
  mockApi.onGet('/rugs/1').reply(200, PREVIEW_RUG);
  const result = await renderScreen('RoomPreview', RoomPreviewScreen, {
    params: { rugId: '1', variantId: '11' },
    services,
    actions: [unitSystemChanged('metric'), ...(isFirstUse ? [] : [arGuideCompleted()])],
  });
  await screen.findByText('Add to Cart');
  return result;
}

export async function tapFloor(x: number, y: number) {
  await act(async () => fireGestureHandler(getByGestureTestId('floor-tap'), [{ x, y }]));
}

export function getArViewProps(): ArViewProps {
  return screen.getByTestId('ar-view').props as ArViewProps;
}

/** Reports floor 2 m in front of a camera that is 1.4 m above it. */
export async function detectFloor() {
  await screen.findByTestId('ar-view');
  act(() =>
    getArViewProps().onCenterHitTest({ planeHits: [[0, 0, -2]], cameraPosition: [0, 1.4, 0] }),
  );
}

export async function renderWithPlacedRug(services: Partial<Services> = {}) {
  const result = await renderRoomPreview(services);
  await detectFloor();
  await pressButton('Place rug');
  return result;
}
