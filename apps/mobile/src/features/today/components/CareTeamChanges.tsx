import type { ToldChange } from '@mendalong/shared/contracts/listedChanges';
import { describeChange } from '@mendalong/shared/text/ownChangeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { useOutbox, useSpace } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

/** Oldest first, so that the last line about a task is the one that holds. */
export function CareTeamChanges({ changes }: { changes: ToldChange[] }): ReactElement | null {
  const { t } = useTranslation();
  const reader = useReader();
  const { enrolmentId } = useSpace();
  const addAll = useOutbox((outbox) => outbox.addAll);
  const revision = changes.at(-1)?.revision ?? 0;
  const confirm = useAction(() =>
    addAll([
      {
        title: t('ownPlan.confirmation'),
        draft: { kind: 'change_confirmation', enrolmentId, revision },
      },
    ])
  );
  if (changes.length === 0) return null;

  return (
    <Card>
      <Row icon="create-outline" tone="warning" title={t('ownPlan.changedTitle')} />
      {changes.map((change) => (
        <View key={change.id} accessible>
          <Text variant="small" ink="secondary">
            {reader.dateTime(change.madeAt)}
          </Text>
          <Text>{describeChange(change, reader)}</Text>
        </View>
      ))}
      <ActionButton icon="checkmark" label={t('ownPlan.confirm')} action={confirm} />
    </Card>
  );
}
