import { describeChange, describeConfirmations } from '@mendalong/shared/text/ownChangeWords';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Pending } from '#components/ui/Pending.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { ownChangesQuery } from '#services/api/enrolments.ts';
import { useServerData } from '#store/useServerData.ts';

const LATEST_SHOWN = 10;

export function LatestChanges({ enrolmentId }: { enrolmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const reader = useReader();
  const source = useServerData(ownChangesQuery(enrolmentId));
  const [showsAll, setShowsAll] = useState(false);
  const changes = source.data;
  if (!changes) return <Pending source={source} />;
  if (changes.length === 0) return null;

  return (
    <RowGroup label={t('patientPlan.changes')}>
      {changes
        .slice(showsAll ? 0 : -LATEST_SHOWN)
        .reverse()
        .map((change) => (
          <Stack key={change.id} accessible $gap="xxs">
            <Text>{describeChange(change, reader)}</Text>
            <Text variant="small" ink="secondary">
              {[change.madeByName, reader.dateTime(change.madeAt)].filter(Boolean).join(' · ')}
            </Text>
            {describeConfirmations(change, reader).map((line) => (
              <Text key={line} variant="small" ink={change.isUnconfirmed ? 'warning' : 'success'}>
                {line}
              </Text>
            ))}
          </Stack>
        ))}
      {!showsAll && changes.length > LATEST_SHOWN && (
        <Button
          small
          variant="plain"
          label={t('patientPlan.earlierChanges')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowGroup>
  );
}
