import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile, useSession, useSpace } from '#store/hooks.ts';

interface Props {
  archivesAt: string;
  /** After a death. The words are true, and leave the news to a person. */
  isQuiet: boolean;
}

export function DischargedCard({ archivesAt, isQuiet }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { provider } = useProfile();
  const { status } = useSpace();
  const refreshProfile = useSession((session) => session.refreshProfile);

  // The other screens learn from the profile that the space has become read-only.
  useEffect(() => {
    if (status !== 'discharged') void refreshProfile();
  }, [status, refreshProfile]);

  const readableUntil = t('discharge.readableUntil', { date: format.dateOf(archivesAt) });
  if (isQuiet) {
    const body = `${t('discharge.nothingToDo')} ${readableUntil}`;
    return (
      <Card>
        <EmptyState icon="leaf-outline" title={t('discharge.ended')} body={body} />
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState icon="flag-outline" title={t('discharge.ended')} body={readableUntil} />
      <Notice tone="warning" message={t('discharge.notMonitored')} />
      <CareTeamButton variant="tinted" phones={provider} />
    </Card>
  );
}
