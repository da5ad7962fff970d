import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import { TRAFFIC_LEVELS } from '@/utils/studioQuestions';

import { ChoiceQuestion } from './ChoiceQuestion';
import { TrafficDrawing } from './TrafficDrawing';

export function TrafficQuestion({ step }: { step: StudioStep }) {
  const { draft, saveAnswer } = useStudioDraft();
  return (
    <ChoiceQuestion
      step={step}
      layout="row"
      value={draft.traffic}
      onChange={(traffic) => saveAnswer({ traffic })}
      options={TRAFFIC_LEVELS.map((traffic) => ({
        value: traffic,
        label: t(`studio.traffic.${traffic}`),
        description: t(`studio.traffic.${traffic}Detail`),
        picture: <TrafficDrawing traffic={traffic} />,
      }))}
    />
  );
}
