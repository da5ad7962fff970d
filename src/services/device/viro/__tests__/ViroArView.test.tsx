import { ViroARScene, ViroARSceneNavigator, ViroImage, ViroNode } from '@reactvision/react-viro';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio } from 'react-native';

import type { ArRug, ArViewHandle, ArViewProps } from '@/services/ar';
import { viroNativeModules } from '@/testing/viroNativeModules';

import { HIT_TEST_TIMEOUT_MS } from '../hitTest';
import { REMOUNT_DELAY_MS } from '../useRemountDelay';
import { ViroArView } from '../ViroArView';

jest.mock('@reactvision/react-viro', () =>
  jest.requireActual('@/testing/viroNativeModules').loadViro(),
);
jest.useFakeTimers();

const RUG: ArRug = {
  textureUrl: 'https://api.kargha.test/texture.png',
  widthMeters: 1.6,
  lengthMeters: 2.3,
  position: [1, -1.4, -2],
  yawDegrees: 30,
};
const HIT_RESULTS = [
  { type: 'EstimatedHorizontalPlane', transform: { position: [0, -2, -3] } },
  { type: 'ExistingPlaneUsingExtent', transform: { position: [0, -1.4, -2] } },
];

function renderView(overrides: Partial<ArViewProps> = {}) {
  const ref = createRef<ArViewHandle>();
  const props = {
    ref,
    rug: RUG,
    measurementPoints: [],
    onTrackingChange: jest.fn(),
    onCenterHitTest: jest.fn(),
    ...overrides,
  };
  render(<ViroArView {...props} />);
  act(() => jest.advanceTimersByTime(REMOUNT_DELAY_MS));
  return { props, handle: ref.current! };
}

/** Sends an event from the native view, through Viro's own JavaScript. */
function emitNativeEvent(match: object, handlerName: string, nativeEvent: object) {
  const [nativeView] = screen.UNSAFE_root.findAll(
    (node) =>
      node.props[handlerName] &&
      Object.entries(match).every(([key, value]) => node.props[key] === value),
  );
  act(() => nativeView!.props[handlerName]({ nativeEvent }));
}

const emitRugEvent = (handlerName: string, nativeEvent: object) =>
  emitNativeEvent({ canDrag: true }, handlerName, nativeEvent);

it('uses no cloud provider', () => {
  renderView();

  expect(screen.UNSAFE_getByType(ViroARSceneNavigator).props.provider).toBe('none');
});

it('waits for the previous navigator to shut down', () => {
  const { props } = renderView();
  screen.unmount();

  render(<ViroArView {...props} />);
  act(() => jest.advanceTimersByTime(REMOUNT_DELAY_MS - 1));

  expect(screen.UNSAFE_queryByType(ViroARSceneNavigator)).toBeNull();
});

it('leaves rug colors untouched by tone mapping', () => {
  renderView();

  expect(screen.UNSAFE_getByType(ViroARScene).props.toneMappingEnabled).toBe(false);
});

it('resizes the rug without replacing the navigator', () => {
  const { props } = renderView();
  const navigator = screen.UNSAFE_getByType(ViroARSceneNavigator).instance;

  screen.rerender(<ViroArView {...props} rug={{ ...RUG, widthMeters: 2.4, lengthMeters: 3 }} />);

  expect(screen.UNSAFE_getByType(ViroImage).props).toMatchObject({ width: 2.4, height: 3 });
  expect(screen.UNSAFE_getByType(ViroARSceneNavigator).instance).toBe(navigator);
});

it('puts yaw on a node inside the dragged node', () => {
  renderView();

  const [draggedNode, yawNode] = screen.UNSAFE_getAllByType(ViroNode).slice(-2);
  expect(draggedNode!.props.rotation).toBeUndefined();
  expect(yawNode!.props.rotation).toEqual([0, 30, 0]);
});

it('reports only the last drag position, on touch up', () => {
  const onRugDragEnd = jest.fn();
  renderView({ onRugDragEnd });

  emitRugEvent('onDragViro', { dragToPos: [1.5, -1.4, -2] });
  emitRugEvent('onDragViro', { dragToPos: [2, -1.4, -2] });
  emitRugEvent('onClickViro', { clickState: 2 });

  expect(onRugDragEnd.mock.calls).toEqual([[[2, -1.4, -2]]]);
});

it('converts cumulative rotation to changes, across two gestures', () => {
  const onRugRotate = jest.fn();
  renderView({ onRugRotate });

  for (const [rotateState, rotationFactor] of [
    [1, 0],
    [2, 10],
    [3, 25],
    [1, 0],
    [3, -5],
  ]) {
    emitRugEvent('onRotateViro', { rotateState, rotationFactor });
  }

  expect(onRugRotate.mock.calls.flat()).toEqual([0, 10, 15, 0, -5]);
});

it.each([
  [1, 1, 'initializing'],
  [2, 2, 'excessiveMotion'],
  [2, 3, 'insufficientFeatures'],
  [3, 1, 'normal'],
])('maps tracking state %d with reason %d to %s', (state, reason, expected) => {
  const { props } = renderView();

  emitNativeEvent({}, 'onTrackingUpdatedViro', { state, reason });

  expect(props.onTrackingChange).toHaveBeenCalledWith(expected);
});

it('reports only hits inside a detected plane', () => {
  const { props } = renderView();

  emitNativeEvent({}, 'onCameraARHitTestViro', {
    hitTestResults: HIT_RESULTS,
    cameraOrientation: [0, 0.1, 0, 0, 0, 0, 0, 0, -1, 0, 1, 0],
  });

  expect(props.onCenterHitTest).toHaveBeenCalledWith({
    planeHits: [[0, -1.4, -2]],
    cameraPosition: [0, 0.1, 0],
  });
});

describe('findPlaneHits', () => {
  const { performARHitTestWithPoint } = viroNativeModules.VRTARSceneModule;

  it('passes integer physical pixels', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    performARHitTestWithPoint.mockResolvedValue(HIT_RESULTS);

    const hits = await renderView().handle.findPlaneHits({ x: 100.4, y: 200 });

    expect(performARHitTestWithPoint.mock.lastCall.slice(1)).toEqual([301, 600]);
    expect(hits).toEqual([[0, -1.4, -2]]);
  });

  it('resolves no hits when Viro never answers', async () => {
    performARHitTestWithPoint.mockReturnValue(new Promise(() => undefined));

    const hits = renderView().handle.findPlaneHits({ x: 0, y: 0 });
    jest.advanceTimersByTime(HIT_TEST_TIMEOUT_MS);

    expect(await hits).toEqual([]);
  });
});

describe('captureImage', () => {
  const { takeScreenshot } = viroNativeModules.VRTARSceneNavigatorModule;

  it("returns a file URI without using Viro's gallery write", async () => {
    takeScreenshot.mockResolvedValue({ success: true, url: '/tmp/ar.png', errorCode: -1 });

    expect(await renderView().handle.captureImage()).toBe('file:///tmp/ar.png');
    expect(takeScreenshot.mock.lastCall[2]).toBe(false);
  });

  it('rejects with the error code of a failed screenshot', async () => {
    takeScreenshot.mockResolvedValue({ success: false, errorCode: 3 });

    await expect(renderView().handle.captureImage()).rejects.toThrow('errorCode 3');
  });
});
