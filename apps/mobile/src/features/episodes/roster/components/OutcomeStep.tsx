import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { Text } from '#components/ui/Text.tsx';
import { describeFailure } from '#store/describeFailure.ts';
import { isUnfinished, type RosterRow } from '#store/rosterRows.ts';
import { useRosterImport } from '../useRosterImport';
import { RowList } from './RowList';
import { StepHeading } from './StepHeading';

interface Props {
  rows: RosterRow[];
}

export function OutcomeStep({ rows }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sending, discard } = useRosterImport();
  const enrolled = rows.filter(({ status }) => status === 'enrolled').length;
  const isAllIn = rows.every(({ status }) => ['enrolled', 'already_enrolled'].includes(status));

  // A list that has rows left to mend is kept for when the nurse comes back.
  useEffect(() => (isAllIn ? discard : undefined), [isAllIn, discard]);

  const heading = (title: string, body?: string): ReactElement => (
    <Stack $gap="xs">
      <StepHeading title={title} body={body} />
      {sending === 'idle' && (
        <Wrap>
          <Button small variant="tinted" label={t('roster.anotherList')} onPress={discard} />
        </Wrap>
      )}
    </Stack>
  );

  if (sending !== 'idle') {
    const header = heading(t('roster.sendingTitle'), t('roster.sendingBody'));
    return <RowList rows={rows} header={header} footer={<SendingProgress rows={rows} />} />;
  }
  if (rows.some(isUnfinished)) {
    const header = heading(t('roster.stoppedTitle'), t('roster.stoppedBody'));
    return <RowList rows={rows} header={header} footer={<CarryOnButton />} />;
  }
  return (
    <RowList
      rows={rows}
      header={heading(
        t('roster.doneTitle', { count: enrolled }),
        isAllIn ? undefined : t('roster.mendBody')
      )}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    />
  );
}

function SendingProgress({ rows }: Props): ReactElement {
  const { t } = useTranslation();
  const { sending, stop } = useRosterImport();
  const ticked = rows.filter((row) => row.isTicked);
  const total = ticked.length;
  const done = total - ticked.filter(isUnfinished).length;
  const progress = t('roster.progress', { done, total });
  return (
    <>
      <Text variant="label" ink="secondary">
        {progress}
      </Text>
      <ProgressBar label={progress} fraction={done / total} />
      <Button
        small
        variant="plain"
        label={t('roster.stop')}
        isBusy={sending === 'stopping'}
        onPress={stop}
      />
    </>
  );
}

function CarryOnButton(): ReactElement {
  const { t } = useTranslation();
  const { failure, send } = useRosterImport();
  return (
    <ActionButton
      label={t('roster.carryOn')}
      action={{
        run: () => void send(),
        failure: failure === undefined ? undefined : describeFailure(failure, t),
      }}
    />
  );
}
