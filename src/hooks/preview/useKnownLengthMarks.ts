import { useState } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { computeFloorTopY, type PhotoCamera } from '@/utils/geometry/photoCamera';
import { computeDistance, type Point } from '@/utils/geometry/primitives';

function replaceNearestMark(marks: Point[], point: Point): Point[] {
  const [farthestMark] = [...marks].sort(
    (first, second) => computeDistance(second, point) - computeDistance(first, point),
  );
  const isDistinct = farthestMark && computeDistance(farthestMark, point) > 0;
  return isDistinct ? [farthestMark, point] : [point];
}

/** The two ends of a known length, in image points. A further tap moves the nearer end. */
export function useKnownLengthMarks(camera: PhotoCamera) {
  const showToast = useToast();
  const [marks, setMarks] = useState<Point[]>([]);

  function addMark(point: Point) {
    if (point.y < computeFloorTopY(camera)) {
      showToast({ message: t('preview.photo.knownLength.offFloor') });
      return;
    }
    setMarks((current) => replaceNearestMark(current, point));
  }

  return { marks, addMark, clearMarks: () => setMarks([]) };
}
