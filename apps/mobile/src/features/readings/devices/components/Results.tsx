import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { OutOfRangeSheet } from '#features/readings/measurements/components/OutOfRangeSheet.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { Result } from '../deviceWriter';
import { SavedReading } from './SavedReading';

export function Results({ results }: { results: Result[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const saved = results.filter((result) => result.status === 'saved');
  const outside = results.filter((result) => result.status !== 'saved').reverse();
  const newest = results.at(-1);
  const [opened, setOpened] = useState(outside.find(({ status }) => status === 'refused')?.report);

  return (
    <>
      {newest?.status === 'saved' && <SavedReading {...newest} earlierCount={saved.length - 1} />}
      {outside.length > 0 && (
        <RowGroup label={t('transfer.outsideLimits')}>
          {outside.map(({ status, report }) => (
            <Row
              key={report.id}
              icon="alert-circle-outline"
              tone="error"
              title={amounts.ofReport(report)}
              caption={format.dateTime(report.measuredAt)}
              onPress={status === 'refused' ? () => setOpened(report) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {/* An older, normal reading must not look like the answer to an alarming one. */}
      {newest?.status !== 'saved' && saved.length > 0 && (
        <Text variant="small" ink="secondary">
          {t('transfer.earlier', { count: saved.length })}
        </Text>
      )}
      {opened && <OutOfRangeSheet report={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
