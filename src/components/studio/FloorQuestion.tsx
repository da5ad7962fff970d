import { FormikProvider } from 'formik';
import Ruler from 'lucide-react-native/icons/ruler';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { FormikTextField } from '@/components/common/FormikTextField';
import { LinkButton } from '@/components/common/LinkButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useFloorForm } from '@/hooks/studio/useFloorForm';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { getClearanceCm } from '@/utils/fitScore/clearance';
import { formatClearance } from '@/utils/floorSize';
import type { UnitSystem } from '@/utils/sizes';

import { FloorPlan } from './FloorPlan';
import { QuestionLayout } from './QuestionLayout';

const UNIT_SYSTEMS: UnitSystem[] = ['imperial', 'metric'];
const PLAN_HEIGHT_RATIO = 0.3;
const NARROW_PLAN_HEIGHT_RATIO = 0.15;
// A numeric keypad has no quotes or letters. Android ignores this type and shows its full keyboard.
const FIELD_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: true,
  maxLength: 24,
} as const;

export function FloorQuestion({ step }: { step: StudioStep }) {
  const { roomType } = useStudioDraft().draft;
  const { form, floor, unitSystem, changeUnitSystem, measureFloor } = useFloorForm(step.advance);
  const lengthInputRef = useRef<TextInput>(null);
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const { height } = useWindowDimensions();
  const planHeight = height * (isNarrow ? NARROW_PLAN_HEIGHT_RATIO : PLAN_HEIGHT_RATIO);
  const clearanceCm = getClearanceCm(roomType, 'runner');
  const hint = t(roomType === 'hallway' ? 'studio.floor.hallwayHint' : 'studio.floor.hint', {
    clearance: formatClearance(clearanceCm, unitSystem),
  });
  const fieldStyle = isLargeText ? undefined : styles.field;

  // The fields come before the plan, so that the keyboard never covers them.
  return (
    <QuestionLayout step={step} hint={hint} onSubmit={form.submitForm}>
      <FormikProvider value={form}>
        <View style={[styles.fields, !isLargeText && styles.fieldRow]}>
          <FormikTextField
            {...FIELD_PROPS}
            name="width"
            label={t('studio.floor.width')}
            placeholder={t(`studio.floor.widthExample.${unitSystem}`)}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => lengthInputRef.current?.focus()}
            containerStyle={fieldStyle}
            style={isNarrow && styles.narrowInput}
          />
          <FormikTextField
            {...FIELD_PROPS}
            ref={lengthInputRef}
            name="length"
            label={t('studio.floor.length')}
            placeholder={t(`studio.floor.lengthExample.${unitSystem}`)}
            returnKeyType="done"
            containerStyle={fieldStyle}
            style={isNarrow && styles.narrowInput}
          />
          <SegmentedControl
            label={t('studio.floor.units')}
            options={UNIT_SYSTEMS.map((value) => ({
              value,
              label: t(`studio.floor.unit.${value}`),
            }))}
            value={unitSystem}
            onChange={changeUnitSystem}
            style={!isLargeText && styles.units}
          />
        </View>
      </FormikProvider>
      <FloorPlan floor={floor} clearanceCm={clearanceCm} maxHeight={planHeight} />
      <LinkButton icon={Ruler} label={t('studio.floor.measure')} onPress={measureFloor} />
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
  narrowInput: { paddingHorizontal: spacing.sm },
  // Level with the inputs, below their labels.
  units: { marginTop: spacing.xl },
});
