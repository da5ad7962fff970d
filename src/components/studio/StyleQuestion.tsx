import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useCatalogIndex } from '@/hooks/studio/useCatalogIndex';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import type { CategoryTile } from '@/services/api/generatedApi';
import { durationsMs } from '@/theme';

import { ChoiceQuestion } from './ChoiceQuestion';
import { NoRugs } from './NoRugs';
import { OptionGridSkeleton } from './OptionGridSkeleton';
import { QuestionLayout } from './QuestionLayout';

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
  const catalogQuery = useCatalogIndex();
  const skeleton = (
    <QuestionLayout step={step}>
      <OptionGridSkeleton />
    </QuestionLayout>
  );

  return (
    <QueryBoundary query={catalogQuery} skeleton={skeleton}>
      {({ categories }) =>
        categories.length === 0 ? (
          <QuestionLayout step={step}>
            <NoRugs query={catalogQuery} />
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
