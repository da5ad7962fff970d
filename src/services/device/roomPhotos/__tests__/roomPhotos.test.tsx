import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { encode } from 'jpeg-js';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFakeRoomPhotos } from '@/testing/fakes/roomPhotos';
import { BLUE, buildStripedPixels, RED } from '@/testing/matchingBuilders';
import { formatColorName } from '@/utils/color/colorNames';
import { extractPalette } from '@/utils/color/palette';

import { roomPhotos } from '..';
import type { RoomCameraHandle } from '../../../roomPhotos';
import { READ_TIMEOUT_MS } from '../PixelReader';

// Each mock offers only the calls that keep a photo in memory, so any other call throws. These
// write a file: saveAsync, savePictureAsync, manipulateAsync, Image.loadAsync and the image picker.
const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class CameraView extends Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  }
  return { CameraView };
});
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  Query: class {
    eq = () => this;
    orderBy = () => this;
    offset = () => this;
    limit = () => this;
    exe = async () => [{ id: 'ph://newest' }];
  },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

jest.useFakeTimers();

const isIos = Platform.OS === 'ios';
let nativeObjects: { release: jest.Mock }[] = [];

function createNativeObject<Fields extends object>(fields: Fields) {
  const nativeObject = { ...fields, release: jest.fn() };
  nativeObjects.push(nativeObject);
  return nativeObject;
}

function createContext(renderAsync: () => Promise<unknown>) {
  return createNativeObject({ resize: () => ({ renderAsync }) }) as never;
}

const renderImage = async () => createNativeObject({ width: 1080, height: 720 });
const listUnreleased = () => nativeObjects.filter(({ release }) => release.mock.calls.length === 0);

async function takePhoto() {
  const ref = createRef<RoomCameraHandle>();
  render(<roomPhotos.Camera ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current!.takePhoto();
}

function renderPixelReader() {
  const handlers = { onRead: jest.fn(), onError: jest.fn() };
  render(<roomPhotos.PixelReader photo={createFakeRoomPhotos().photo} {...handlers} />);
  const thumbnail = screen.getByTestId('room-thumbnail', { includeHiddenElements: true });
  return { ...handlers, thumbnail };
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeObjects = [];
  const jpeg = encode(buildStripedPixels([BLUE, BLUE, BLUE, RED]), 100).data;
  jest.mocked(captureRef).mockResolvedValue(jpeg.toString('base64'));
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => createContext(renderImage));
  mockTakePicture.mockImplementation(renderImage);
});

describe('camera', () => {
  it('takes the picture as a reference, with no option that writes a file', async () => {
    await takePhoto();

    expect(mockTakePicture.mock.calls).toEqual([[{ pictureRef: true }]]);
  });

  it('holds only the preview and the thumbnail afterwards', async () => {
    const photo = await takePhoto();

    expect(listUnreleased()).toEqual([photo.preview, photo.thumbnail]);
  });
});

describe('loadPhoto', () => {
  it('frees every native object on release', async () => {
    (await roomPhotos.loadPhoto('content://room.jpg')).release();

    expect(listUnreleased()).toEqual([]);
  });

  it('frees every native object when scaling fails', async () => {
    jest
      .mocked(ImageManipulator.manipulate)
      .mockImplementationOnce(() => createContext(renderImage))
      .mockImplementationOnce(() => createContext(() => Promise.reject(new Error('no memory'))));

    await expect(roomPhotos.loadPhoto('content://room.jpg')).rejects.toThrow('no memory');

    expect(listUnreleased()).toEqual([]);
  });
});

describe('library', () => {
  it('is listed by the app on iOS, and opens the document picker only on Android', async () => {
    const uri = 'content://room.jpg';
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
    jest.mocked(File.pickFileAsync).mockResolvedValue({ result: { uri } } as never);

    const result = await roomPhotos.openLibrary();

    expect(result).toEqual(isIos ? { type: 'browsable' } : { type: 'picked', uri });
    // On iOS the document picker copies the file.
    expect(File.pickFileAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });

  it('reports a refusal as denied on iOS and as canceled on Android', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
    jest.mocked(File.pickFileAsync).mockResolvedValue({ canceled: true } as never);

    expect(await roomPhotos.openLibrary()).toEqual({ type: isIos ? 'denied' : 'canceled' });
  });

  it('can be denied only on iOS', async () => {
    jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'denied' } as never);

    expect(await roomPhotos.isLibraryDenied()).toBe(isIos);
  });

  it('lists asset ids, not exported files', async () => {
    expect(await roomPhotos.listLibraryPhotos(0, 90)).toEqual(['ph://newest']);
  });
});

describe('PixelReader', () => {
  it('captures 128 pixels as base64, not as a temporary file', async () => {
    const { thumbnail, onRead } = renderPixelReader();
    const size = isIos ? 128 / PixelRatio.get() : 128;

    fireEvent(thumbnail, 'display');

    await waitFor(() => expect(onRead).toHaveBeenCalled());
    expect(jest.mocked(captureRef).mock.calls[0][1]).toEqual({
      format: 'jpg',
      quality: 1,
      result: 'base64',
      width: size,
      height: size,
    });
  });

  it('decodes the captured colors', async () => {
    const { thumbnail, onRead } = renderPixelReader();

    fireEvent(thumbnail, 'display');

    await waitFor(() => expect(onRead).toHaveBeenCalled());
    const swatches = extractPalette(onRead.mock.calls[0][0]);
    expect(swatches.map(({ hex }) => formatColorName(hex))).toEqual(['Blue', 'Red']);
  });

  it('keeps the thumbnail out of the image cache', () => {
    expect(renderPixelReader().thumbnail).toHaveProp('cachePolicy', 'none');
  });

  it('reports an error when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('view is detached'));
    const { thumbnail, onError } = renderPixelReader();

    fireEvent(thumbnail, 'display');

    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  });

  it('reports an error when the thumbnail is never displayed', () => {
    const { onError } = renderPixelReader();

    act(() => jest.advanceTimersByTime(READ_TIMEOUT_MS));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
