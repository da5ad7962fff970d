import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PerspectiveRug } from '@/components/preview/photo/PerspectiveRug';
import { createFakeAr } from '@/testing/fakes/ar';
import { createFakePhotoPicker, FAKE_PHOTO } from '@/testing/fakes/photos';
import { pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { renderRoomPreview, tapFloor } from '@/testing/roomPreview';

jest.useFakeTimers();

const ar = createFakeAr({ isSupported: false });

async function renderWithPhoto() {
  await renderRoomPreview({ ar });
  await pressButton('Take a photo');
}

async function renderWithLandscapePhoto() {
  const photoPicker = createFakePhotoPicker();
  photoPicker.takePhoto.mockResolvedValue({ ...FAKE_PHOTO, width: 2048, height: 1024 });
  await renderRoomPreview({ ar, photoPicker });
  await pressButton('Take a photo');
}

function getRugTransform() {
  act(() => jest.advanceTimersByTime(100));
  const rug = screen.getByTestId('perspective-rug');
  return Object.assign({}, ...(getAnimatedStyle(rug).transform as object[]));
}

async function enterKnownLength(text: string) {
  await pressButton('True size');
  await tapFloor(60, 250);
  await tapFloor(180, 250);
  await pressButton('Enter length');
  fireEvent.changeText(screen.getByLabelText('Length in centimetres'), text);
  await pressButton('Set the size');
}

it('opens on Photo, with no Camera tab, when AR is unsupported', async () => {
  await renderRoomPreview({ ar });

  expect(await screen.findByRole('tab', { name: 'Photo', selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Camera' })).toBeNull();
});

it('reports a photo that cannot be opened', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.pickPhotos.mockRejectedValue(new Error('cannot decode'));
  await renderRoomPreview({ ar, photoPicker });

  await pressButton('Choose a photo');

  expect(screen.getByText(/couldn’t open that photo/)).toBeOnTheScreen();
});

it('moves the rug with a drag', async () => {
  await renderWithPhoto();

  fireGestureHandler(getByGestureTestId('photo-pan'), [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 40 },
  ]);

  expect(getRugTransform().translateX).toBeGreaterThan(0);
});

it('rotates the rug with a button', async () => {
  await renderWithPhoto();
  await pressButton('Rotate');

  await pressButton('Rotate right');

  expect(getRugTransform().rotate).toBe('15deg');
});

it('scales the rug with a pinch', async () => {
  await renderWithPhoto();
  const initialScale = getRugTransform().scale;

  await act(async () =>
    fireGestureHandler(getByGestureTestId('photo-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]),
  );

  expect(getRugTransform().scale).toBeCloseTo(initialScale * 2);
});

it('dims the rug with a button', async () => {
  await renderWithPhoto();
  await pressButton('Light');

  await pressButton('Make dimmer');

  expect(screen.UNSAFE_getByType(PerspectiveRug).props.brightness).toBe(0.9);
});

it('halves the rug when the known length doubles', async () => {
  await renderWithPhoto();
  await enterKnownLength('100,5');
  const initialScale = getRugTransform().scale;

  await enterKnownLength('201');

  expect(getRugTransform().scale).toBeCloseTo(initialScale / 2, 5);
});

it('claims a near-true size once the size is calibrated', async () => {
  await renderWithPhoto();

  await enterKnownLength('120');

  expect(screen.getByText('Near true size · 160 × 230 cm')).toBeOnTheScreen();
});

it('disables the pinch once the size is calibrated', async () => {
  await renderWithPhoto();

  await enterKnownLength('120');

  expect(getByGestureTestId('photo-pinch').config.enabled).toBe(false);
});

it.each(['', 'long', '19', '1001'])('rejects the known length "%s"', async (text) => {
  await renderWithPhoto();

  await enterKnownLength(text);

  expect(screen.getByText('Enter a number from 20 to 1000.')).toBeOnTheScreen();
});

it.each([
  ['Scale', 'Make larger'],
  ['Perspective', 'Raise the viewpoint'],
])('stops claiming a near-true size after a change of %s', async (tool, step) => {
  await renderWithPhoto();
  await enterKnownLength('120');

  await pressButton(tool);
  await pressButton(step);

  expect(screen.getByText('Estimated · 160 × 230 cm')).toBeOnTheScreen();
});

it('rejects a known-length mark above the floor', async () => {
  await renderWithLandscapePhoto();
  await pressButton('True size');

  await tapFloor(60, 10);

  expect(screen.getByText(/That point is above the floor/)).toBeOnTheScreen();
});

it('moves an unmoved rug away from the camera when its size grows', async () => {
  await renderWithPhoto();
  const initialY = getRugTransform().translateY;

  await pressButton('240 × 300 cm', 'radio');

  expect(getRugTransform().translateY).toBeLessThan(initialY);
});

it('keeps the position of a moved rug when its size changes', async () => {
  await renderWithPhoto();
  await pressButton('Move');
  await pressButton('Move closer');
  const movedY = getRugTransform().translateY;

  await pressButton('240 × 300 cm', 'radio');

  expect(getRugTransform().translateY).toBe(movedY);
});

it('doubles the rug when a landscape photo is zoomed in', async () => {
  await renderWithLandscapePhoto();
  const initialScale = getRugTransform().scale;

  await pressButton('Zoom in');

  expect(getRugTransform().scale).toBeCloseTo(initialScale * 2);
});

it('keeps the calibration while another mode is shown', async () => {
  mockApi.onGet('/variants/11/scenes').reply(200, { items: [], totalCount: 0, nextCursor: null });
  await renderWithPhoto();
  await enterKnownLength('120');

  await pressButton('Sample rooms', 'tab');
  await pressButton('Photo', 'tab');

  expect(screen.getByText('Near true size · 160 × 230 cm')).toBeOnTheScreen();
});

it('keeps the calibration when replacing the photo is canceled', async () => {
  await renderWithPhoto();
  await enterKnownLength('120');

  await pressButton('Use another photo');
  await pressButton('Keep my current photo');

  expect(screen.getByText('Near true size · 160 × 230 cm')).toBeOnTheScreen();
});

it('keeps two known-length marks that arrive before the next render', async () => {
  await renderWithPhoto();
  await pressButton('True size');
  const tap = getByGestureTestId('floor-tap');

  await act(async () => {
    fireGestureHandler(tap, [{ x: 60, y: 250 }]);
    fireGestureHandler(tap, [{ x: 180, y: 250 }]);
  });

  expect(screen.getByRole('button', { name: 'Enter length' })).toBeEnabled();
});

it('asks for the length once both ends are marked', async () => {
  await renderWithPhoto();
  await pressButton('True size');

  await tapFloor(60, 250);
  await tapFloor(180, 250);

  expect(screen.getByText('Now enter the length of that line')).toBeOnTheScreen();
});
