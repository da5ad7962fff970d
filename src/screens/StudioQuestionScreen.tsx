import { ColorQuestion } from '@/components/studio/ColorQuestion';
import { FloorQuestion } from '@/components/studio/FloorQuestion';
import { RoomQuestion } from '@/components/studio/RoomQuestion';
import { StyleQuestion } from '@/components/studio/StyleQuestion';
import { TrafficQuestion } from '@/components/studio/TrafficQuestion';
import { useStudioStep } from '@/hooks/studio/useStudioStep';
import type { RootStackScreenProps } from '@/navigation/types';

const QUESTION_COMPONENTS = {
  room: RoomQuestion,
  floor: FloorQuestion,
  traffic: TrafficQuestion,
  style: StyleQuestion,
  color: ColorQuestion,
};

export function StudioQuestionScreen({ route }: RootStackScreenProps<'StudioQuestion'>) {
  const { question, isEditing = false } = route.params;
  const step = useStudioStep(question, isEditing);
  const Question = QUESTION_COMPONENTS[question];
  return <Question step={step} />;
}
