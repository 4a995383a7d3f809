import type { Breach } from '@mendalong/shared/rules/breaches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useProfile, useUnsentEntry } from '../../../store/hooks';
import { useIsMonitored } from '../useIsMonitored';
import { CallButton } from './CallButton';

interface Props {
  breaches: Breach[];
  /** The outbox entry that broke the rules. */
  clientId: string;
}

/** The phone judges the rules itself, so that the advice appears with no signal too. */
export function Advice({ breaches, clientId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const isMonitored = useIsMonitored();
  const isUnsent = useUnsentEntry(clientId) !== undefined;
  const sentences = new Set(breaches.map(({ rule }) => rule.advice).filter(Boolean));
  const isSerious = breaches.some(({ rule }) => rule.severity === 'high');

  if (sentences.size === 0 && !(isSerious && isUnsent)) return null;
  return (
    <Stack>
      {[...sentences].map((sentence) => (
        <Notice key={sentence} tone={isSerious ? 'error' : 'warning'} message={sentence} />
      ))}
      {!isMonitored && <Text variant="strong">{t('discharge.notMonitored')}</Text>}
      {isMonitored && isUnsent && <Text variant="strong">{t('help.notReceived')}</Text>}
      <CallButton label={t('help.callCareTeam')} phone={provider.careTeamPhone} />
      {isSerious && (
        <CallButton
          variant="plain"
          tone="error"
          label={t('help.callEmergency', { number: provider.emergencyPhone })}
          phone={provider.emergencyPhone}
        />
      )}
      <Text variant="small" ink="secondary">
        {t('help.notADiagnosis')}
      </Text>
    </Stack>
  );
}
