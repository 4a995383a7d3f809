import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { TermsCards } from '#features/people/components/TermsCards.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { acceptedTermsQuery } from '#services/api/consent.ts';
import { useServerData } from '#store/useServerData.ts';

export function AcceptedTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = useServerData(acceptedTermsQuery());
  if (!terms.data) return <PendingScreen source={terms} />;

  const date = format.dateOf(terms.data.acceptedAt);
  return (
    <Screen onRefresh={terms.refresh}>
      <Notice tone="success" message={t('profile.acceptedOn', { date })} />
      <TermsCards wording={terms.data} />
    </Screen>
  );
}
