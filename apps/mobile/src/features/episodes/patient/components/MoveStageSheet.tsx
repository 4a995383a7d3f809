import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { movePreviewQuery, moveStage } from '#services/api/planChanges.ts';
import type { ActionSheetProps } from '../actionSheetProps';
import { ChangePreview } from './ChangePreview';
import { WhenItApplies } from './WhenItApplies';

export function MoveStageSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  // Null stands for the schedule, and undefined for no choice yet.
  const [stageId, setStageId] = useState<string | null>();
  const move = useConfirmedChange({
    send: (api) => moveStage(api, patient.enrolmentId, stageId ?? null),
    doneMessage: t('planChange.changed'),
    onDone: onClose,
  });

  if (stageId !== undefined) {
    return (
      <Sheet title={t('planChange.moveStage')} onClose={onClose}>
        <ChangePreview query={movePreviewQuery(patient.enrolmentId, stageId)}>
          <WhenItApplies patient={patient} />
          <ActionButton label={t('planChange.confirmMove')} action={move} />
        </ChangePreview>
        <Button
          variant="plain"
          label={t('planChange.otherStage')}
          onPress={() => setStageId(undefined)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('planChange.moveStage')} onClose={onClose}>
      <Text ink="secondary">{t('planChange.moveStageHelp')}</Text>
      <Stack $gap="xs" role="radiogroup" aria-label={t('patient.stage')}>
        {patient.stages.map(({ id, name }) => (
          <Choice
            key={id}
            role="radio"
            label={name}
            caption={id === patient.stage.id ? t('planChange.currentStage') : undefined}
            isChosen={false}
            onPress={() => setStageId(id)}
          />
        ))}
        {patient.isHeld && (
          <Choice
            role="radio"
            label={t('planChange.returnToSchedule')}
            isChosen={false}
            onPress={() => setStageId(null)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
