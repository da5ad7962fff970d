import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useCatalogIndex } from '@/hooks/studio/useCatalogIndex';
import { useStudioDraft, type StudioStep } from '@/hooks/studio/useStudio';
import type { CategoryTile } from '@/services/api/generatedApi';
import { durationsMs, radii, spacing } from '@/theme';

import { ChoiceQuestion } from './ChoiceQuestion';
import { NoRugs } from './NoRugs';
import { QuestionLayout } from './QuestionLayout';

const SKELETON_TILE_COUNT = 6;

function buildStyleOption({ id, name, heroImageUrl }: CategoryTile) {
  const picture = (
    <Image
      accessibilityLabel=""
      source={heroImageUrl}
      transition={durationsMs.fast}
      style={StyleSheet.absoluteFill}
    />
  );
  return { value: id, label: name, picture };
}

export function StyleQuestion({ step }: { step: StudioStep }) {
  const { draft, saveAnswer } = useStudioDraft();
  const skeleton = (
    <QuestionLayout step={step}>
      <SkeletonGroup style={styles.skeleton}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={148} radius={radii.lg} style={styles.skeletonTile} />
        ))}
      </SkeletonGroup>
    </QuestionLayout>
  );

  return (
    <QueryBoundary query={useCatalogIndex()} skeleton={skeleton}>
      {({ categories }) =>
        categories.length === 0 ? (
          <QuestionLayout step={step}>
            <NoRugs />
          </QuestionLayout>
        ) : (
          <ChoiceQuestion
            step={step}
            layout="tile"
            value={draft.style}
            onChange={(style) => saveAnswer({ style })}
            options={categories.map(buildStyleOption)}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  skeletonTile: { flexGrow: 1, flexBasis: '40%' },
});
