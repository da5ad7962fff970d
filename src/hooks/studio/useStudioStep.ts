import { StackActions, useNavigation } from '@react-navigation/native';

import { useOpenTab } from '@/hooks/common/useOpenTab';
import { STUDIO_QUESTIONS, type StudioQuestion } from '@/utils/studioQuestions';

export interface StudioStep {
  question: StudioQuestion;
  index: number;
  /** True when `advance` leads to the matches. */
  isLast: boolean;
  advance(): void;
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
