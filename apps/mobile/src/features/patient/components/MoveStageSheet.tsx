import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Choice } from '../../../components/ui/Choice';
import { Stack } from '../../../components/ui/layout';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { moveStage } from '../../../services/api/enrolments';
import { useCache, useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';

export function MoveStageSheet({
  patient,
  onClose,
}: {
  patient: PatientDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  // Null stands for the schedule, and undefined for no choice yet.
  const [stageId, setStageId] = useState<string | null>();

  const move = useAction(async () => {
    await moveStage(api, patient.enrolmentId, stageId ?? null).finally(markStale);
    showToast(t('patient.moved'));
    onClose();
  });

  return (
    <Sheet title={t('patient.moveStage')} onClose={onClose}>
      <Text ink="secondary">{t('patient.moveStageHelp')}</Text>
      <Stack $gap="xs" role="radiogroup" aria-label={t('patient.stage')}>
        {patient.stages.map(({ id, name }) => (
          <Choice
            key={id}
            role="radio"
            label={name}
            caption={id === patient.stage.id ? t('patient.currentStage') : undefined}
            isChosen={stageId === id}
            onPress={() => setStageId(id)}
          />
        ))}
        {patient.isHeld && (
          <Choice
            role="radio"
            label={t('patient.returnToSchedule')}
            isChosen={stageId === null}
            onPress={() => setStageId(null)}
          />
        )}
      </Stack>
      <ActionButton
        label={t('patient.confirmMove')}
        disabled={stageId === undefined}
        action={move}
      />
    </Sheet>
  );
}
