import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';

interface Props {
  hasHours: boolean;
  onCall: Colleague | undefined;
  /** As typed. */
  otherPhone: string;
}

/** Each of the three settings may be left out, so this says what the ones that are given will do. */
export function HoursEffects({ hasHours, onCall, otherPhone }: Props): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const usualPhone = formatPhone(provider.careTeamPhone, provider.country);

  return (
    <Card>
      <Text variant="subheading">{t('openingHours.effects')}</Text>
      {hasHours ? (
        <>
          <AlertEffect onCall={onCall} />
          {otherPhone ? (
            <Text>{t('openingHours.callsToOther', { number: otherPhone })}</Text>
          ) : (
            <Notice tone="warning" message={t('openingHours.callsStay', { number: usualPhone })} />
          )}
        </>
      ) : (
        <>
          <Text>{t('openingHours.noHours', { number: usualPhone })}</Text>
          {(onCall !== undefined || otherPhone !== '') && (
            <Notice tone="warning" message={t('openingHours.unused')} />
          )}
        </>
      )}
    </Card>
  );
}

function AlertEffect({ onCall }: Pick<Props, 'onCall'>): ReactElement {
  const { t } = useTranslation();
  if (!onCall) return <Text>{t('openingHours.alertsStay')}</Text>;
  const { name, isAway } = onCall;
  if (isAway) return <Notice tone="warning" message={t('openingHours.onCallIsAway', { name })} />;
  return <Text>{t('openingHours.alertsToOnCall', { name })}</Text>;
}
