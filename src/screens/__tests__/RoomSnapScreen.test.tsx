import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { writeCatalogIndex } from '@/services/catalogIndexStorage';
import type { Services } from '@/services/types';
import { createFakeCameraPermission } from '@/testing/fakes/photos';
import { createFakeRoomPhotos, FAKE_ROOM_PHOTO_URI } from '@/testing/fakes/roomPhotos';
import { changeAppState, pressButton } from '@/testing/interactions';
import {
  BLUE,
  buildCatalogIndex,
  buildIndexRug,
  buildStripedPixels,
  RED,
} from '@/testing/matchingBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import { tapFloor as tapPhoto } from '@/testing/roomPreview';

import { RoomSnapScreen } from '../RoomSnapScreen';

const INDEX = buildCatalogIndex([
  buildIndexRug({ id: '1', name: 'Lal', colors: [[RED, 100]] }),
  buildIndexRug({ id: '2', name: 'Neela', colors: [[BLUE, 100]] }),
]);
const BLUE_AND_RED_ROOM = buildStripedPixels([BLUE, BLUE, BLUE, RED]);

function renderSnap(services: Partial<Services> = {}) {
  return renderScreen('RoomSnap', RoomSnapScreen, { services });
}

async function takeSnap() {
  await pressButton('Take a photo');
  await pressButton('Take the photo');
}

async function showMatches(roomPhotos = createFakeRoomPhotos(BLUE_AND_RED_ROOM)) {
  mockApi.onGet('/catalog/index').reply(200, INDEX);
  const result = await renderSnap({ roomPhotos });
  await takeSnap();
  await screen.findByText('Closest colour match');
  return { ...result, roomPhotos };
}

function createDeniedLibrary() {
  const roomPhotos = createFakeRoomPhotos();
  roomPhotos.isLibraryDenied.mockResolvedValue(true);
  return roomPhotos;
}

const queryButton = (name: string) => screen.queryByRole('button', { name });

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('privacy', () => {
  it('acceptance 6: offline, a snap shows swatches and matches and sends nothing', async () => {
    await writeCatalogIndex({ index: INDEX, etag: 'W/"1"' });
    mockApi.onAny().networkError();
    await renderSnap();
    mockApi.resetHistory();

    await takeSnap();

    expect(await screen.findByRole('button', { name: /^Neela, Closest/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
    expect(
      mockApi.history.map(({ method, url, params, data }) => [method, url, params, data]),
    ).toEqual([['get', '/catalog/index', undefined, undefined]]);
  });

  it('keeps the photo and its colors out of the store and storage', async () => {
    const { store } = await showMatches(createFakeRoomPhotos(buildStripedPixels(['#123456'])));

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    const savedText = JSON.stringify([store.getState(), storedEntries]);
    expect(savedText).not.toMatch(new RegExp(`${FAKE_ROOM_PHOTO_URI}|#123456`));
  });

  it('keeps the photo out of the image cache', async () => {
    await showMatches();

    expect(screen.getByLabelText('Your room')).toHaveProp('cachePolicy', 'none');
  });

  it('hides the photo while the app is not active', async () => {
    await showMatches();

    await changeAppState('inactive');

    expect(screen.queryByLabelText('Your room')).toBeNull();
  });

  it('releases the photo when the screen closes', async () => {
    const { roomPhotos, unmount } = await showMatches();
    expect(roomPhotos.photo.release).not.toHaveBeenCalled();

    unmount();

    expect(roomPhotos.photo.release).toHaveBeenCalledTimes(1);
  });

  it('releases the photo when the shopper asks for another', async () => {
    const { roomPhotos } = await showMatches();

    await pressButton('Use another photo');

    expect(roomPhotos.photo.release).toHaveBeenCalledTimes(1);
  });

  it('releases a photo that arrives after the screen has closed', async () => {
    const roomPhotos = createFakeRoomPhotos();
    let finishLoading = () => {};
    roomPhotos.loadPhoto.mockReturnValue(
      new Promise((resolve) => (finishLoading = () => resolve(roomPhotos.photo))),
    );
    const { unmount } = await renderSnap({ roomPhotos });
    await pressButton('Choose a photo');
    unmount();

    await act(async () => finishLoading());

    expect(roomPhotos.photo.release).toHaveBeenCalledTimes(1);
  });
});

describe('palette', () => {
  it('ranks again without a swatch that is switched off', async () => {
    await showMatches();

    await pressButton('Blue, 75% of the photo', 'checkbox');

    expect(await screen.findByRole('button', { name: /^Lal, Closest/ })).toBeOnTheScreen();
  });

  it('keeps the last color switched on', async () => {
    await showMatches();
    await pressButton(/^Blue/, 'checkbox');

    await pressButton(/^Red/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /^Red/ })).toBeChecked();
  });

  it('adds the color under a tap as the accent', async () => {
    await showMatches();
    fireEvent(screen.getByTestId('room-photo-frame'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 200 } },
    });

    await tapPhoto(280, 100);

    expect(queryButton('Red accent, remove')).toBeOnTheScreen();
  });

  it('explains a photo of one color', async () => {
    await showMatches(createFakeRoomPhotos(buildStripedPixels([BLUE])));

    expect(screen.getByText(/all one colour/)).toBeOnTheScreen();
  });

  it('carries the colors that are switched on into the Studio', async () => {
    const { navigationRef } = await showMatches();
    await pressButton(/^Red/, 'checkbox');

    await pressButton('Use in Studio');

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
      screen: 'Studio',
      params: { palette: [BLUE] },
    });
  });
});

describe('catalog index', () => {
  it('shows the swatches when the index cannot be downloaded', async () => {
    mockApi.onGet('/catalog/index').networkError();
    await renderSnap();

    await takeSnap();

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  });

  it('shows the matches after Retry', async () => {
    mockApi.onGet('/catalog/index').networkErrorOnce().onGet('/catalog/index').reply(200, INDEX);
    await renderSnap();
    await takeSnap();

    await pressButton('Retry');

    expect(await screen.findByText('Closest colour match')).toBeOnTheScreen();
  });

  it('downloads an empty index again on request', async () => {
    mockApi.onGet('/catalog/index').reply(200, buildCatalogIndex([]));
    await renderSnap();
    await takeSnap();
    await screen.findByText('No rugs to match yet');
    mockApi.onGet('/catalog/index').reply(200, INDEX);

    await pressButton('Check again');

    expect(await screen.findByText('Closest colour match')).toBeOnTheScreen();
  });
});

describe('sources', () => {
  it('offers only the library when the camera is denied', async () => {
    await renderSnap({ cameraPermission: createFakeCameraPermission('denied') });

    expect(queryButton('Take a photo')).toBeNull();
    expect(queryButton('Choose a photo')).toBeOnTheScreen();
  });

  it('offers only the camera once the library prompt is refused', async () => {
    const roomPhotos = createFakeRoomPhotos();
    roomPhotos.openLibrary.mockResolvedValue({ type: 'denied' });
    await renderSnap({ roomPhotos });

    await pressButton('Choose a photo');

    expect(queryButton('Choose a photo')).toBeNull();
    expect(queryButton('Take a photo')).toBeOnTheScreen();
  });

  it('leads to Settings when both are denied', async () => {
    const cameraPermission = createFakeCameraPermission('denied');
    await renderSnap({ cameraPermission, roomPhotos: createDeniedLibrary() });

    await pressButton('Open Settings');

    expect(cameraPermission.openSettings).toHaveBeenCalled();
  });

  it('loads the photo chosen in the app’s own library grid', async () => {
    const roomPhotos = createFakeRoomPhotos();
    roomPhotos.openLibrary.mockResolvedValue({ type: 'browsable' });
    roomPhotos.listLibraryPhotos.mockResolvedValue(['ph://1', 'ph://2']);
    await renderSnap({ roomPhotos });
    await pressButton('Choose a photo');

    await pressButton('Photo 2');

    await waitFor(() => expect(roomPhotos.loadPhoto).toHaveBeenCalledWith('ph://2'));
  });

  it('lists photos that were shared in Settings on returning to the app', async () => {
    const roomPhotos = createFakeRoomPhotos();
    roomPhotos.openLibrary.mockResolvedValue({ type: 'browsable' });
    await renderSnap({ roomPhotos });
    await pressButton('Choose a photo');
    await screen.findByText('No photos to show');
    await changeAppState('background');
    roomPhotos.listLibraryPhotos.mockResolvedValue(['ph://1']);

    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('lists a photo taken while the app was in the background first', async () => {
    const libraryUris = ['ph://old'];
    const roomPhotos = createFakeRoomPhotos();
    roomPhotos.openLibrary.mockResolvedValue({ type: 'browsable' });
    roomPhotos.listLibraryPhotos.mockImplementation(async (offset) => libraryUris.slice(offset));
    await renderSnap({ roomPhotos });
    await pressButton('Choose a photo');
    await screen.findByRole('button', { name: 'Photo 1' });
    await changeAppState('background');
    libraryUris.unshift('ph://new');

    await changeAppState('active');
    await pressButton('Photo 1');

    await waitFor(() => expect(roomPhotos.loadPhoto).toHaveBeenCalledWith('ph://new'));
  });

  it('explains an undecodable image', async () => {
    const roomPhotos = createFakeRoomPhotos();
    roomPhotos.loadPhoto.mockRejectedValue(new Error('unsupported format'));
    await renderSnap({ roomPhotos });

    await pressButton('Choose a photo');

    expect(await screen.findByText('We couldn’t read that photo')).toBeOnTheScreen();
  });

  it('explains a photo whose pixels cannot be read', async () => {
    await renderSnap({ roomPhotos: createFakeRoomPhotos(null) });

    await takeSnap();

    expect(await screen.findByText('We couldn’t read that photo')).toBeOnTheScreen();
  });

  it('explains a failed capture', async () => {
    const roomPhotos = createFakeRoomPhotos();
    roomPhotos.takePhoto.mockRejectedValue(new Error('camera is in use'));
    await renderSnap({ roomPhotos });

    await takeSnap();

    expect(await screen.findByText('The camera didn’t work')).toBeOnTheScreen();
  });
});
