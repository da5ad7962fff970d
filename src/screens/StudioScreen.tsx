import { StudioIntro } from '@/components/studio/StudioIntro';
import { StudioMatches } from '@/components/studio/StudioMatches';
import { useStudioAnswers } from '@/hooks/studio/useStudioDraft';
import type { TabScreenProps } from '@/navigation/types';

export function StudioScreen({ route }: TabScreenProps<'Studio'>) {
  const answers = useStudioAnswers(route.params?.palette);
  return answers ? <StudioMatches answers={answers} /> : <StudioIntro />;
}
