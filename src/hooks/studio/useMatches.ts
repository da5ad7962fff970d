import { useCallback, useEffect, useState } from 'react';

import type { MatchableCatalog } from '@/utils/catalogIndex';
import { rankByColor, type ColorMatch } from '@/utils/color/colorMatches';
import { findMatches } from '@/utils/fitScore/matches';
import type { StudioAnswers, StudioResult } from '@/utils/fitScore/types';

/** Runs `rank` whenever it changes. The previous result stays until the next one is complete. */
function useRanking<Result>(rank: (signal: AbortSignal) => Promise<Result | undefined>) {
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const controller = new AbortController();
    void rank(controller.signal).then((nextResult) => {
      if (!controller.signal.aborted) setResult(nextResult);
    });
    return () => controller.abort();
  }, [rank]);

  return result;
}

export function useColorMatches(
  catalog: MatchableCatalog | undefined,
  palette: string[],
): ColorMatch[] | undefined {
  return useRanking(
    useCallback(
      async (signal) =>
        catalog && palette.length > 0 ? rankByColor(catalog.rugs, palette, signal) : undefined,
      [catalog, palette],
    ),
  );
}

export function useStudioMatches(
  catalog: MatchableCatalog,
  answers: StudioAnswers,
): StudioResult | undefined {
  return useRanking(
    useCallback((signal) => findMatches(catalog, answers, signal), [catalog, answers]),
  );
}
