import { screen, waitFor } from '@testing-library/react-native';

import { selectCartLines } from '@/store/cartSlice';
import { buildRug, buildRugCard, buildVariant } from '@/testing/catalogBuilders';
import { FAKE_AR_CAPTURE_URI } from '@/testing/fakes/ar';
import { createFakeCameraPermission, createFakeGallery } from '@/testing/fakes/photos';
import { pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import {
  detectFloor,
  getArViewProps,
  renderRoomPreview,
  renderWithPlacedRug,
} from '@/testing/roomPreview';

import { RoomPreviewScreen } from '../RoomPreviewScreen';

jest.useFakeTimers();

const buildPage = (items: object[]) => ({ items, totalCount: items.length, nextCursor: null });

it('adds the selected size to the cart', async () => {
  const { store } = await renderRoomPreview();
  await pressButton('240 × 300 cm', 'radio');

  await pressButton('Add to Cart');

  expect(selectCartLines(store.getState())).toMatchObject([{ variantId: '12', qty: 1 }]);
});

it.each([
  ['an unknown rug', 404, {}],
  ['a rug without sizes', 200, buildRug({ variants: [] })],
])('offers other rugs for %s', async (_name, status, body) => {
  mockApi.onGet('/rugs/1').reply(status, body);

  await renderScreen('RoomPreview', RoomPreviewScreen, { params: { rugId: '1' } });

  expect(await screen.findByRole('button', { name: 'Browse rugs' })).toBeOnTheScreen();
});

describe('capture', () => {
  it('is disabled until the rug is in a room', async () => {
    await renderRoomPreview();
    await detectFloor();

    expect(screen.getByRole('button', { name: 'Save a picture' })).toBeDisabled();
  });

  it('saves the picture to the gallery', async () => {
    const { services } = await renderWithPlacedRug();

    await pressButton('Save a picture');

    expect(services.gallery.savePhoto).toHaveBeenCalledWith(FAKE_AR_CAPTURE_URI);
    expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
  });

  it('can be shared even when gallery access is denied', async () => {
    const gallery = createFakeGallery();
    gallery.savePhoto.mockResolvedValue('denied');
    const { services } = await renderWithPlacedRug({ gallery });
    await pressButton('Save a picture');

    await pressButton('Share your last picture');

    expect(services.screenshots.shareFile).toHaveBeenCalledWith(FAKE_AR_CAPTURE_URI);
  });

  it('deletes the temporary file when the screen closes', async () => {
    const { services } = await renderWithPlacedRug();
    await pressButton('Save a picture');

    screen.unmount();

    expect(services.screenshots.deleteFile).toHaveBeenCalledWith(FAKE_AR_CAPTURE_URI);
  });
});

describe('change rug', () => {
  async function chooseSimilarRug(variants: ReturnType<typeof buildVariant>[]) {
    const fields = { id: '2', name: 'Champa' };
    mockApi.onGet('/rugs/1/similar').reply(200, buildPage([buildRugCard(fields)]));
    mockApi
      .onGet('/rugs/2')
      .reply(200, buildRug({ ...fields, textureUrl: 'champa.png', variants }));
    await renderWithPlacedRug();
    await pressButton(/Change rug/);
    await pressButton(/Champa/);
  }

  it('takes the closest size', async () => {
    await chooseSimilarRug([
      buildVariant({ id: '21', widthCm: 60, lengthCm: 90 }),
      buildVariant({ id: '22', widthCm: 150, lengthCm: 240 }),
    ]);

    expect(await screen.findByRole('radio', { name: '150 × 240 cm' })).toBeChecked();
  });

  it('keeps the placement', async () => {
    await chooseSimilarRug([buildVariant({ id: '21' })]);

    await waitFor(() =>
      expect(getArViewProps().rug).toMatchObject({
        textureUrl: 'champa.png',
        position: [0, 0, -2],
      }),
    );
  });

  it('reports a retired rug', async () => {
    await chooseSimilarRug([]);

    expect(await screen.findByText('That rug is no longer available')).toBeOnTheScreen();
  });
});

describe('sample rooms', () => {
  const buildScene = (id: string, name: string) => ({
    id,
    name,
    roomType: 'bedroom',
    imageUrl: `https://api.kargha.test/scenes/${id}.jpg`,
    isFitting: true,
  });
  const BEDROOM = buildScene('1', 'Bedroom');
  const HALLWAY = buildScene('2', 'Hallway');
  const listRoomChips = () => screen.getAllByRole('radio', { name: /^(Bedroom|Hallway)$/ });

  it('are offered when the camera is denied', async () => {
    mockApi.onGet('/variants/11/scenes').reply(200, buildPage([BEDROOM]));
    await renderRoomPreview({ cameraPermission: createFakeCameraPermission('denied') });

    await pressButton('See it in a sample room');

    expect(await screen.findByLabelText('Neela in the sample room: Bedroom')).toBeOnTheScreen();
  });

  it('stay in the same room when the size changes', async () => {
    mockApi.onGet('/variants/11/scenes').reply(200, buildPage([BEDROOM, HALLWAY]));
    mockApi.onGet('/variants/12/scenes').reply(200, buildPage([HALLWAY, BEDROOM]));
    await renderRoomPreview();
    await pressButton('Sample rooms', 'tab');
    await screen.findByRole('radio', { name: 'Bedroom' });

    await pressButton('240 × 300 cm', 'radio');
    await waitFor(() => expect(listRoomChips()[0]).toHaveTextContent('Hallway'));

    expect(screen.getByRole('radio', { name: 'Bedroom' })).toBeChecked();
  });

  it('load on Retry after a network error', async () => {
    mockApi.onGet('/variants/11/scenes').networkErrorOnce();
    mockApi.onGet('/variants/11/scenes').reply(200, buildPage([BEDROOM]));
    await renderRoomPreview();
    await pressButton('Sample rooms', 'tab');

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: 'Bedroom' })).toBeOnTheScreen();
  });
});
