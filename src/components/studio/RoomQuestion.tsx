import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import type { StudioStep } from '@/hooks/studio/useStudioStep';
import { t } from '@/i18n';
import { ROOM_TYPES } from '@/utils/studioQuestions';

import { ChoiceQuestion } from './ChoiceQuestion';
import { RoomDrawing } from './RoomDrawing';

export function RoomQuestion({ step }: { step: StudioStep }) {
  const { draft, saveAnswer } = useStudioDraft();
  return (
    <ChoiceQuestion
      step={step}
      layout="tile"
      value={draft.roomType}
      onChange={(roomType) => saveAnswer({ roomType })}
      options={ROOM_TYPES.map((roomType) => ({
        value: roomType,
        label: t(`catalog.room.${roomType}`),
        picture: <RoomDrawing roomType={roomType} />,
      }))}
    />
  );
}
