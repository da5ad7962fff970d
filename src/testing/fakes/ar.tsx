import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { ArService, ArViewProps } from '@/services/ar';
import { CM_PER_METER } from '@/utils/geometry/worldSpace';

export const FAKE_AR_CAPTURE_URI = 'file:///cache/ar.png';

/** Exposes its props on a view with testID "ar-view". One view point is one centimeter of floor. */
function FakeArView({ ref, ...props }: ArViewProps) {
  useImperativeHandle(ref, () => ({
    findPlaneHits: async ({ x, y }) => [[x / CM_PER_METER, 0, y / CM_PER_METER]],
    captureImage: async () => FAKE_AR_CAPTURE_URI,
  }));
  return <View testID="ar-view" {...props} />;
}

export function createFakeAr({ isSupported = true } = {}): ArService {
  return { loadView: async () => (isSupported ? FakeArView : null) };
}
