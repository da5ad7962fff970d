import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { floorMeasurementConsumed, selectMeasuredFloorSize } from '@/store/floorMeasurementSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Size } from '@/utils/sizes';

/** Returns a function that opens MeasureFloor. `onMeasured` receives whole centimeters, once. */
export function useFloorMeasurement(onMeasured: (floorSize: Size) => void): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const floorSize = useAppSelector(selectMeasuredFloorSize);
  const deliverFloorSize = useEffectEvent(onMeasured);

  useEffect(() => {
    if (!floorSize) return;
    deliverFloorSize(floorSize);
    dispatch(floorMeasurementConsumed());
  }, [dispatch, floorSize]);

  return () => navigation.navigate('MeasureFloor');
}
