import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOpenTab } from '@/hooks/common/useOpenTab';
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
import { STUDIO_QUESTIONS, type StudioQuestion } from '@/utils/studioQuestions';

export interface StudioStep {
  question: StudioQuestion;
  index: number;
  /** True when `advance` leads to the matches. */
  isLast: boolean;
  advance(): void;
}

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

/** Each question is a screen of its own, so the system's back gesture returns to the last one. */
export function useStudioStep(question: StudioQuestion, isEditing: boolean): StudioStep {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const index = STUDIO_QUESTIONS.indexOf(question);
  const isLast = isEditing || index === STUDIO_QUESTIONS.length - 1;

  function advance() {
    // The second press of a double tap arrives after this screen has lost focus.
    if (!navigation.isFocused()) return;
    if (isLast) return openTab('Studio');
    navigation.dispatch(
      StackActions.push('StudioQuestion', { question: STUDIO_QUESTIONS[index + 1] }),
    );
  }

  return { question, index, isLast, advance };
}

export function useEditAnswer(): (question: StudioQuestion) => void {
  const navigation = useNavigation();
  return (question) => navigation.navigate('StudioQuestion', { question, isEditing: true });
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
