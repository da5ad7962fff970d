import type { PropsWithChildren } from 'react';

import { CartButton } from '@/components/cart/CartButton';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useCatalogIndex } from '@/hooks/studio/useCatalogIndex';
import { useStudioMatches } from '@/hooks/studio/useMatches';
import { useEditAnswer } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import type { MatchableCatalog } from '@/utils/catalogIndex';
import type { StudioAnswers } from '@/utils/fitScore/types';
import { formatMinimumFloorSize } from '@/utils/floorSize';
import { preventLineBreaks } from '@/utils/text';

import { AnswerChips } from './AnswerChips';
import { MatchList } from './MatchList';
import { MatchListSkeleton } from './MatchListSkeleton';
import { NoRugs } from './NoRugs';

interface MatchesLayoutProps extends PropsWithChildren {
  answers: StudioAnswers;
  catalog?: MatchableCatalog;
  scrollable?: boolean;
}

function MatchesLayout({ answers, catalog, scrollable = false, children }: MatchesLayoutProps) {
  const header = (
    <>
      <TabHeader title={t('studio.matches.title')} right={<CartButton />} />
      <AnswerChips answers={answers} categories={catalog?.categories ?? []} />
    </>
  );
  return (
    <Screen header={header} scrollable={scrollable}>
      {children}
    </Screen>
  );
}

function RankedMatches(props: { answers: StudioAnswers; catalog: MatchableCatalog }) {
  const { answers, catalog } = props;
  const unitSystem = useUnitSystem();
  const editAnswer = useEditAnswer();
  const result = useStudioMatches(catalog, answers);

  // The skeleton between two sets of answers also returns the list to its top.
  if (result?.answers !== answers) {
    return (
      <MatchesLayout {...props}>
        <MatchListSkeleton />
      </MatchesLayout>
    );
  }
  if (!result.smallestFloor) {
    const context = { answers, categories: catalog.categories, unitSystem };
    return (
      <MatchesLayout {...props}>
        <MatchList matches={result.matches} context={context} />
      </MatchesLayout>
    );
  }
  return (
    <MatchesLayout {...props} scrollable>
      <EmptyView
        illustration="rolledRug"
        title={t('studio.matches.nothingFitsTitle')}
        message={t('studio.matches.nothingFitsMessage', {
          size: preventLineBreaks(formatMinimumFloorSize(result.smallestFloor, unitSystem)),
        })}
        actionLabel={t('studio.matches.changeFloor')}
        onActionPress={() => editAnswer('floor')}
      />
    </MatchesLayout>
  );
}

export function StudioMatches({ answers }: { answers: StudioAnswers }) {
  const catalogQuery = useCatalogIndex();
  const skeleton = (
    <MatchesLayout answers={answers}>
      <MatchListSkeleton />
    </MatchesLayout>
  );
  return (
    <QueryBoundary query={catalogQuery} skeleton={skeleton}>
      {(catalog) =>
        catalog.rugs.length > 0 ? (
          <RankedMatches answers={answers} catalog={catalog} />
        ) : (
          <MatchesLayout answers={answers} catalog={catalog} scrollable>
            <NoRugs query={catalogQuery} />
          </MatchesLayout>
        )
      }
    </QueryBoundary>
  );
}
