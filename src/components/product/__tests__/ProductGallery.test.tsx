import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { GalleryImage } from '@/services/api/generatedApi';
import { buildRug } from '@/testing/catalogBuilders';
import { pressButton } from '@/testing/interactions';
import { renderWithProviders } from '@/testing/render';

import { ProductGallery } from '../ProductGallery';

const ROOM_PICTURE: GalleryImage = {
  kind: 'room',
  url: 'https://api.kargha.test/scenes/1.jpg',
  isVisualization: true,
  roomType: 'bedroom',
  variantId: '13',
};
const ROOM_CAPTION = 'Visualisation · Bedroom · 8′ × 10′';

async function swipeLeft() {
  const events = [{ translationX: 0 }, { translationX: -120 }];
  await act(async () => fireGestureHandler(getByGestureTestId('gallery-drag'), events));
}

async function pinchOut() {
  const events = [{ scale: 1 }, { scale: 1 }, { scale: 2 }];
  await act(async () => fireGestureHandler(getByGestureTestId('gallery-pinch'), events));
}

beforeEach(async () => {
  const rug = buildRug();
  await renderWithProviders(
    <ProductGallery rug={{ ...rug, gallery: [...rug.gallery, ROOM_PICTURE] }} />,
  );
  await pressButton(/^Picture 1 of 2/);
});

it('labels a composited picture as a visualisation', async () => {
  await pressButton('Next picture');

  expect(screen.getAllByText(ROOM_CAPTION)).not.toHaveLength(0);
});

it('moves to the next picture on a swipe', async () => {
  await swipeLeft();

  expect(screen.getAllByText('2 / 2')).not.toHaveLength(0);
});

it('zooms on a pinch', async () => {
  await pinchOut();

  expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

it('stays on a zoomed picture when it is dragged', async () => {
  await pinchOut();

  await swipeLeft();

  expect(screen.queryByText('2 / 2')).toBeNull();
});

it('shows the next picture without zoom', async () => {
  await pinchOut();

  await pressButton('Next picture');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
