import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useEditAnswer } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import type { CategoryTile } from '@/services/api/generatedApi';
import { radii, spacing } from '@/theme';
import type { StudioAnswers } from '@/utils/fitScore/types';
import { formatFloorSize } from '@/utils/floorSize';
import { STUDIO_QUESTIONS, type StudioQuestion } from '@/utils/studioQuestions';

import { ColorStripes } from './ColorStripes';

interface AnswerChipsProps {
  answers: StudioAnswers;
  categories: CategoryTile[];
}

/** Each chip reopens its question. */
export function AnswerChips({ answers, categories }: AnswerChipsProps) {
  const editAnswer = useEditAnswer();
  const unitSystem = useUnitSystem();
  const { roomType, floorWidthCm, floorLengthCm, traffic, style, palette, colorFamily } = answers;
  const labels: Record<StudioQuestion, string> = {
    room: t(`catalog.room.${roomType}`),
    floor: formatFloorSize({ widthCm: floorWidthCm, lengthCm: floorLengthCm }, unitSystem),
    traffic: t(`studio.traffic.${traffic}`),
    style: categories.find(({ id }) => id === style)?.name ?? t('studio.matches.part.style'),
    color: t(colorFamily ? `catalog.color.${colorFamily}` : 'studio.color.snap'),
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {STUDIO_QUESTIONS.map((question) => (
        <Chip
          key={question}
          label={labels[question]}
          aria-label={t('studio.matches.changeAnswer', { answer: labels[question] })}
          leading={question === 'color' && <ColorStripes colors={palette} style={styles.palette} />}
          onPress={() => editAnswer(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.page },
  palette: { width: 40, height: 16, borderRadius: radii.pill },
});
