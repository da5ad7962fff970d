import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PerspectiveRug } from '@/components/preview/photo/PerspectiveRug';
import { createFakeAr } from '@/testing/fakes/ar';
import { createFakePhotoPicker } from '@/testing/fakes/photos';
import { pressButton } from '@/testing/interactions';
import { renderRoomPreview, tapFloor } from '@/testing/roomPreview';

jest.useFakeTimers();

const ar = createFakeAr({ isSupported: false });

async function renderWithPhoto() {
  await renderRoomPreview({ ar });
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
  expect(screen.getByText('Near true size · 160 × 230 cm')).toBeOnTheScreen();

  await pressButton(tool);
  await pressButton(step);

  expect(screen.getByText('Estimated · 160 × 230 cm')).toBeOnTheScreen();
});
