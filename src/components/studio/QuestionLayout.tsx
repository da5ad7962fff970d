import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import { createStyles, MAX_HEADER_FONT_SCALE, radii, spacing } from '@/theme';
import { STUDIO_QUESTIONS } from '@/utils/studioQuestions';

interface QuestionLayoutProps extends PropsWithChildren {
  step: StudioStep;
  hint?: string;
  error?: string;
  /** Without it, Continue is disabled. */
  onSubmit?: () => void;
}

export function QuestionLayout({ step, hint, error, onSubmit, children }: QuestionLayoutProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const position = { step: step.index + 1, stepCount: STUDIO_QUESTIONS.length };
  useAnnouncement(error);

  const header = (
    <>
      <StackHeader
        title={t('studio.title')}
        right={
          <Text
            aria-hidden
            variant="caption"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.position}
          >
            {t('studio.step', position)}
          </Text>
        }
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('studio.stepLabel', position)}
        style={styles.progress}
      >
        {STUDIO_QUESTIONS.map((question, index) => (
          <View
            key={question}
            style={[styles.segment, index <= step.index && styles.filledSegment]}
          />
        ))}
      </View>
    </>
  );
  const bottomBar = (
    <>
      {error && <FieldError message={error} />}
      <Button
        label={t(step.isLast ? 'studio.showMatches' : 'studio.continue')}
        disabled={!onSubmit}
        onPress={() => onSubmit?.()}
      />
    </>
  );

  return (
    <Screen header={header} bottomBar={bottomBar}>
      <View style={styles.heading}>
        <Text variant={isNarrow ? 'title' : 'display'}>{t(`studio.${step.question}.title`)}</Text>
        <Text color="foregroundMuted">{hint ?? t(`studio.${step.question}.hint`)}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  position: { flexShrink: 1, paddingRight: spacing.md },
  progress: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  filledSegment: { backgroundColor: colors.primary },
  heading: { gap: spacing.xs, paddingTop: spacing.xs },
}));
