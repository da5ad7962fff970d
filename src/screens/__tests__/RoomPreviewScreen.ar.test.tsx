import { act, screen } from '@testing-library/react-native';

import { FLOOR_SEARCH_TIMEOUT_MS, TRACKING_DEBOUNCE_MS } from '@/hooks/preview/useArSession';
import { createFakeAr } from '@/testing/fakes/ar';
import { createFakeCameraPermission } from '@/testing/fakes/photos';
import { changeAppState, pressButton } from '@/testing/interactions';
import {
  detectFloor,
  getArViewProps,
  renderRoomPreview,
  renderWithPlacedRug,
  tapFloor,
} from '@/testing/roomPreview';

jest.useFakeTimers();

describe('camera permission', () => {
  it.each([true, false])(
    'acceptance 5: a denied camera shows the explanation and Settings link (AR supported: %s)',
    async (isSupported) => {
      const cameraPermission = createFakeCameraPermission('denied');
      await renderRoomPreview({ cameraPermission, ar: createFakeAr({ isSupported }) });

      await pressButton('Open Settings');

      expect(screen.getByText(/uses the camera to find your floor/)).toBeOnTheScreen();
      expect(cameraPermission.openSettings).toHaveBeenCalled();
      expect(screen.queryByTestId('ar-view')).toBeNull();
    },
  );

  it('starts the camera on return from Settings', async () => {
    const cameraPermission = createFakeCameraPermission('denied');
    await renderRoomPreview({ cameraPermission });
    await screen.findByText('Camera access is off');

    cameraPermission.getStatus.mockResolvedValue('granted');
    await changeAppState('active');

    expect(screen.getByTestId('ar-view')).toBeOnTheScreen();
  });

  it('does not prompt during the first-use guide', async () => {
    const cameraPermission = createFakeCameraPermission('undetermined');
    await renderRoomPreview({ cameraPermission }, { isFirstUse: true });
    await screen.findByText('See it on your floor');

    expect(cameraPermission.request).not.toHaveBeenCalled();
  });

  it('starts the camera after the first-use guide', async () => {
    const cameraPermission = createFakeCameraPermission('undetermined');
    await renderRoomPreview({ cameraPermission }, { isFirstUse: true });

    await pressButton('Start camera');

    expect(await screen.findByTestId('ar-view')).toBeOnTheScreen();
  });
});

describe('placement', () => {
  it('lays the rug where the floor is tapped, pointing away from the camera', async () => {
    await renderRoomPreview();
    await detectFloor();

    await tapFloor(100, -100);

    expect(getArViewProps().rug).toMatchObject({ position: [1, 0, -1], yawDegrees: -45 });
  });

  it('explains a press that misses the floor', async () => {
    await renderRoomPreview();
    await detectFloor();
    act(() => getArViewProps().onCenterHitTest({ planeHits: [], cameraPosition: [0, 1.4, 0] }));

    await pressButton('Place rug');

    expect(screen.getByText(/Aim at open floor/)).toBeOnTheScreen();
  });

  it('adds button rotation to gesture rotation', async () => {
    await renderWithPlacedRug();

    act(() => getArViewProps().onRugRotate?.(40));
    await pressButton('Rotate right');

    expect(getArViewProps().rug?.yawDegrees).toBe(25);
  });

  it('keeps the dragged position when the size changes', async () => {
    await renderWithPlacedRug();
    act(() => getArViewProps().onRugDragEnd?.([0.5, 0, -3]));

    await pressButton('240 × 300 cm', 'radio');

    expect(getArViewProps().rug).toMatchObject({
      position: [0.5, 0, -3],
      widthMeters: 2.4,
      lengthMeters: 3,
    });
  });

  it('removes a rug whose texture failed to load', async () => {
    await renderWithPlacedRug();

    act(() => getArViewProps().onTextureError?.());

    expect(getArViewProps().rug).toBeNull();
  });

  it('loads a failed texture again on Retry', async () => {
    await renderWithPlacedRug();
    act(() => getArViewProps().onTextureError?.());

    await pressButton('Retry');

    expect(getArViewProps().rug).not.toBeNull();
  });

  it('unmounts the AR view while another screen covers it', async () => {
    const { navigationRef } = await renderWithPlacedRug();

    act(() => navigationRef.navigate('Cart'));

    expect(screen.queryByTestId('ar-view', { includeHiddenElements: true })).toBeNull();
  });
});

describe('guidance', () => {
  it('shows a lasting tracking problem', async () => {
    await renderWithPlacedRug();

    act(() => getArViewProps().onTrackingChange('excessiveMotion'));
    act(() => jest.advanceTimersByTime(TRACKING_DEBOUNCE_MS));

    expect(screen.getByText('Move your phone more slowly')).toBeOnTheScreen();
  });

  it('keeps the rug during a tracking problem', async () => {
    await renderWithPlacedRug();

    act(() => getArViewProps().onTrackingChange('excessiveMotion'));
    act(() => jest.advanceTimersByTime(TRACKING_DEBOUNCE_MS));

    expect(getArViewProps().rug).not.toBeNull();
  });

  it('ignores a brief tracking problem', async () => {
    await renderWithPlacedRug();

    act(() => getArViewProps().onTrackingChange('excessiveMotion'));
    act(() => jest.advanceTimersByTime(TRACKING_DEBOUNCE_MS - 1));

    expect(screen.queryByText('Move your phone more slowly')).toBeNull();
  });

  it('offers a photo when no floor is found before the timeout', async () => {
    await renderRoomPreview();
    await screen.findByTestId('ar-view');

    act(() => jest.advanceTimersByTime(FLOOR_SEARCH_TIMEOUT_MS));
    await pressButton('Use a photo');

    expect(screen.getByText('Try it on a photo')).toBeOnTheScreen();
  });
});

it('measures between two taps and compares the gap with the rug', async () => {
  await renderWithPlacedRug();
  await pressButton('Measure the floor');

  await tapFloor(0, 0);
  await tapFloor(150, 200);

  expect(screen.getByText('250 cm')).toBeOnTheScreen();
  expect(screen.getByText('Room for this rug, with 20 cm to spare')).toBeOnTheScreen();
});
