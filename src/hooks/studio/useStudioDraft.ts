import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { TabScreenProps } from '@/navigation/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectStudioAnswers,
  selectStudioDraft,
  snapPaletteReceived,
  studioAnswered,
  studioDraftReplaced,
  type StudioDraft,
} from '@/store/studioSlice';
import type { StudioAnswers } from '@/utils/fitScore/types';

export function useStudioDraft() {
  const dispatch = useAppDispatch();
  return {
    draft: useAppSelector(selectStudioDraft),
    saveAnswer: (answer: StudioDraft) => dispatch(studioAnswered(answer)),
  };
}

/** Null until every question is answered. A `palette` from Room Snap becomes the color answer. */
export function useStudioAnswers(palette: string[] | undefined): StudioAnswers | null {
  const navigation = useNavigation<TabScreenProps<'Studio'>['navigation']>();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!palette) return;
    dispatch(snapPaletteReceived(palette));
    navigation.setParams({ palette: undefined });
  }, [dispatch, navigation, palette]);

  return useAppSelector(selectStudioAnswers);
}

export function useClearAnswers(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const draft = useAppSelector(selectStudioDraft);

  return () => {
    dispatch(studioDraftReplaced({}));
    showToast({
      message: t('studio.matches.answersCleared'),
      actionLabel: t('common.undo'),
      onActionPress: () => dispatch(studioDraftReplaced(draft)),
    });
  };
}
