import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import { usePreferences } from '@/hooks/account/usePreferences';
import { useFloorMeasurement } from '@/hooks/preview/useFloorMeasurement';
import { createFloorSchema, parseFloorSide } from '@/utils/floorSize';
import { formatLength, type Size, type UnitSystem } from '@/utils/sizes';

import { useStudioDraft } from './useStudioDraft';

function formatSide(sideCm: number | undefined, unitSystem: UnitSystem): string {
  return sideCm ? formatLength(sideCm, unitSystem) : '';
}

/** The floor question's form. `floor` follows the typing, and is null until both sides are valid. */
export function useFloorForm(onSubmit: () => void) {
  const navigation = useNavigation();
  const { unitSystem, setUnitSystem } = usePreferences();
  const { draft, saveAnswer } = useStudioDraft();

  const form = useFormik({
    initialValues: {
      width: formatSide(draft.floorWidthCm, unitSystem),
      length: formatSide(draft.floorLengthCm, unitSystem),
    },
    validationSchema: createFloorSchema(unitSystem),
    async onSubmit() {
      saveFloor();
      onSubmit();
    },
  });
  const widthCm = parseFloorSide(form.values.width, unitSystem);
  const lengthCm = parseFloorSide(form.values.length, unitSystem);
  const floor: Size | null = widthCm && lengthCm ? { widthCm, lengthCm } : null;

  function saveFloor() {
    if (widthCm) saveAnswer({ floorWidthCm: widthCm });
    if (lengthCm) saveAnswer({ floorLengthCm: lengthCm });
  }

  // Going back keeps what was typed.
  const saveBeforeLeaving = useEffectEvent(saveFloor);
  useEffect(() => navigation.addListener('beforeRemove', () => saveBeforeLeaving()), [navigation]);

  const measureFloor = useFloorMeasurement((size) => {
    void form.setValues({
      width: formatLength(size.widthCm, unitSystem),
      length: formatLength(size.lengthCm, unitSystem),
    });
  });

  /** Converts the valid sides. Other text stays, since it may have been meant in the new unit. */
  function changeUnitSystem(nextUnitSystem: UnitSystem) {
    setUnitSystem(nextUnitSystem);
    form.resetForm({
      values: {
        width: widthCm ? formatLength(widthCm, nextUnitSystem) : form.values.width,
        length: lengthCm ? formatLength(lengthCm, nextUnitSystem) : form.values.length,
      },
    });
  }

  return { form, floor, unitSystem, changeUnitSystem, measureFloor };
}
