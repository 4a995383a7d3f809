import { mostUrgentFirst } from '@mendalong/shared/rules/advice';
import { firstNameOf } from '@mendalong/shared/rules/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import { SpaceContext, useProfile, useSpace } from '../../../store/hooks';
import type { AdviceOfToday } from '../useTodayAdvice';
import { Advice } from './Advice';
import { CallCard } from './CallCard';
import { DismissAdviceButton } from './DismissAdviceButton';

/** A card for each space that has advice, the most urgent at the top. */
export function TodayAdvice({
  advice,
  hasEmergencyAdvice,
  elsewhere,
}: AdviceOfToday): ReactElement {
  const openSpace = useSpace();
  const cards = [{ space: openSpace, advice }, ...elsewhere].flatMap((card) => {
    const [lead] = card.advice;
    return lead ? { ...card, rule: lead.rule } : [];
  });
  const hasOwnEmergency = advice[0]?.rule.action === 'emergency';

  return (
    <>
      {hasEmergencyAdvice && !hasOwnEmergency && <EmergencyWithoutCause />}
      {mostUrgentFirst(cards).map((card) => (
        <SpaceContext key={card.space.enrolmentId + card.rule.id} value={card.space}>
          <Advice
            advice={card.advice}
            patientName={card.space === openSpace ? undefined : firstNameOf(card.space.patientName)}
          >
            <DismissAdviceButton advice={card.advice} />
          </Advice>
        </SpaceContext>
      ))}
    </>
  );
}

function EmergencyWithoutCause(): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const name = firstNameOf(useSpace().patientName);
  return (
    <CallCard urgency="emergency" phones={provider} headline={t('advice.headline.emergency')}>
      <Text variant="strong">{t('advice.emergencyWithoutCause', { name })}</Text>
      <Text variant="small" ink="secondary">
        {t('help.notADiagnosis')}
      </Text>
    </CallCard>
  );
}
