import { ViroARScene, ViroImage } from '@reactvision/react-viro';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ViroArView } from '@/services/device/viro';
import { pressButton } from '@/testing/interactions';
import { renderRoomPreview } from '@/testing/roomPreview';

jest.mock('@reactvision/react-viro', () =>
  jest.requireActual('@/testing/viroNativeModules').loadViro(),
);

jest.useFakeTimers();

it('acceptance 4: a 160 × 230 variant gives a 1.60 × 2.30 m rug body with no scale', async () => {
  await renderRoomPreview({ ar: { loadView: async () => ViroArView } });
  const scene = await waitFor(() => screen.UNSAFE_getByType(ViroARScene));
  act(() =>
    scene.props.onCameraARHitTest({
      hitTestResults: [
        { type: 'ExistingPlaneUsingExtent', transform: { position: [0, -1.4, -2] } },
      ],
      cameraOrientation: { position: [0, 0, 0] },
    }),
  );

  await pressButton('Place rug');

  expect(screen.UNSAFE_getByType(ViroImage).props).toMatchObject({ width: 1.6, height: 2.3 });
  expect(scene.findAll(({ props }) => props.scale || props.resizeMode || props.onPinch)).toEqual(
    [],
  );
});
