import { act, screen } from '@testing-library/react-native';

import { useFloorMeasurement } from '@/hooks/preview/useFloorMeasurement';
import { floorMeasured, selectMeasuredFloorSize } from '@/store/floorMeasurementSlice';
import { createFakeAr } from '@/testing/fakes/ar';
import { pressButton } from '@/testing/interactions';
import { renderHookWithProviders, renderScreen } from '@/testing/render';
import { detectFloor, tapFloor } from '@/testing/roomPreview';

import { MeasureFloorScreen } from '../MeasureFloorScreen';

jest.useFakeTimers();

it('records the width and the length in whole centimeters', async () => {
  const { store } = await renderScreen('MeasureFloor', MeasureFloorScreen);
  await detectFloor();

  await tapFloor(0, 0);
  await tapFloor(300.4, 0);
  await pressButton('Next: length');
  await tapFloor(0, 0);
  await tapFloor(0, 400);
  await pressButton('Use these sizes');

  expect(selectMeasuredFloorSize(store.getState())).toEqual({ widthCm: 300, lengthCm: 400 });
});

it('offers typing on a phone without AR', async () => {
  const services = { ar: createFakeAr({ isSupported: false }) };

  await renderScreen('MeasureFloor', MeasureFloorScreen, { services });

  expect(await screen.findByRole('button', { name: 'Type the sizes instead' })).toBeOnTheScreen();
});

it('delivers a measurement to useFloorMeasurement once', async () => {
  const onMeasured = jest.fn();
  const { store, rerender } = await renderHookWithProviders(() =>
    useFloorMeasurement((floorSize) => onMeasured(floorSize)),
  );

  act(() => void store.dispatch(floorMeasured({ widthCm: 300, lengthCm: 400 })));
  rerender(undefined);

  expect(onMeasured.mock.calls).toEqual([[{ widthCm: 300, lengthCm: 400 }]]);
});
