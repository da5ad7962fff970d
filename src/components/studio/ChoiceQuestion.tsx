import { useFormik } from 'formik';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';

import { OptionCard, type Option, type OptionLayout } from './OptionCard';
import { QuestionLayout } from './QuestionLayout';

const COLUMN_COUNTS: Record<OptionLayout, number> = { row: 1, tile: 2, swatch: 3 };
/** A third column would break the longest color name. */
const MAX_NARROW_COLUMN_COUNT = 2;
const HALF_GAP = 5;

interface ChoiceQuestionProps<Value> extends PropsWithChildren {
  step: StudioStep;
  options: Option<Value>[];
  layout: OptionLayout;
  value: Value | undefined;
  /** Called at once, so that a choice is remembered however the screen is left. */
  onChange(value: Value): void;
}

function useColumnCount(layout: OptionLayout): number {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  if (isLargeText) return 1;
  return isNarrow
    ? Math.min(COLUMN_COUNTS[layout], MAX_NARROW_COLUMN_COUNT)
    : COLUMN_COUNTS[layout];
}

/** A question with one answer among `options`. `children` go above them. */
export function ChoiceQuestion<Value extends string>({
  step,
  options,
  layout,
  value,
  onChange,
  children,
}: ChoiceQuestionProps<Value>) {
  // Rounded down, because three cells of 33.33…% can overflow their row.
  const cellWidth = `${Math.floor(10_000 / useColumnCount(layout)) / 100}%` as const;
  const message = t('studio.choiceRequired');
  const values = options.map((option) => option.value);
  const form = useFormik<{ choice?: string }>({
    initialValues: { choice: value },
    enableReinitialize: true,
    // A remembered style may have left the catalog since.
    validationSchema: object({ choice: string().oneOf(values, message).required(message) }),
    onSubmit: async () => step.advance(),
  });

  return (
    <QuestionLayout step={step} error={form.errors.choice} onSubmit={form.submitForm}>
      {children}
      <View role="radiogroup" aria-label={t(`studio.${step.question}.title`)} style={styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={[styles.cell, { width: cellWidth }]}>
            <OptionCard
              option={option}
              layout={layout}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
