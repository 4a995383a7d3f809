import type { SeenReport } from '@mendalong/shared/contracts/seenReports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { seenReportsQuery } from '#services/api/seenReports.ts';
import { useSpace } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';

export function SeenReports(): ReactElement | null {
  const { data: reports = [] } = useServerData(seenReportsQuery(useSpace().enrolmentId));

  if (reports.length === 0) return null;
  return (
    <Card>
      {reports.map((report) => (
        <SeenReportRow key={report.kind} report={report} />
      ))}
    </Card>
  );
}

/** Names the entry's time, so that nobody thinks that a later entry has been seen too. */
function SeenReportRow({ report }: { report: SeenReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = report.seenByName;
  const seenAt = format.dateTime(report.seenAt);
  return (
    <Row
      icon="eye-outline"
      tone="success"
      title={t(`seenReports.${report.kind}`, { reportedAt: format.dateTime(report.reportedAt) })}
      caption={name ? t('seenReports.seenBy', { name, seenAt }) : t('seenReports.seen', { seenAt })}
    />
  );
}
