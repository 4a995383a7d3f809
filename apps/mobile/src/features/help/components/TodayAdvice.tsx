import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { mostUrgentFirst } from '@mendalong/shared/rules/advice';
import { firstNameOf } from '@mendalong/shared/rules/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { SpaceContext, useProfile, useSpace } from '#store/hooks.ts';
import type { AdvisedSpace } from '../useTodayAdvice';
import { Advice } from './Advice';
import { CallCard } from './CallCard';
import { DismissAdviceButton } from './DismissAdviceButton';

/** A card for each space that has advice, the most urgent at the top. */
export function TodayAdvice({ advised }: { advised: AdvisedSpace[] }): ReactElement {
  const openSpace = useSpace();
  const withoutCause = advised.filter(
    ({ advice, hasEmergencyAdvice }) => hasEmergencyAdvice && advice[0]?.rule.action !== 'emergency'
  );
  const cards = advised.flatMap(({ space, advice }) => {
    const [lead] = advice;
    return lead ? { space, advice, rule: lead.rule } : [];
  });

  return (
    <>
      {withoutCause.map(({ space }) => (
        <EmergencyWithoutCause key={space.enrolmentId} space={space} />
      ))}
      {mostUrgentFirst(cards).map(({ space, advice, rule }) => (
        <SpaceContext key={space.enrolmentId + rule.id} value={space}>
          <Advice
            advice={advice}
            patientName={space === openSpace ? undefined : firstNameOf(space.patientName)}
          >
            <DismissAdviceButton advice={advice} />
          </Advice>
        </SpaceContext>
      ))}
    </>
  );
}

function EmergencyWithoutCause({ space }: { space: SpaceSummary }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const name = firstNameOf(space.patientName);
  const headline = t('advice.forPatient', { name, headline: t('advice.headline.emergency') });
  return (
    <CallCard urgency="emergency" phones={provider} headline={headline}>
      <Text variant="strong">{t('advice.emergencyWithoutCause', { name })}</Text>
      <Text variant="small" ink="secondary">
        {t('help.notADiagnosis')}
      </Text>
    </CallCard>
  );
}
