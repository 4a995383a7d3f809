import type { Misses, PlanItem, PlanPreview } from '@mendalong/shared/contracts/planChanges';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/ui/Fact.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Icon, type IconName } from '#components/ui/Icon.tsx';
import { Inline, Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Query } from '#services/api/query.ts';
import { useServerData } from '#store/useServerData.ts';
import type { Tone } from '#theme/theme.ts';
import { MovedTasks } from './MovedTasks';

const ICONS: Record<PlanItem['kind'], IconName> = {
  task: 'checkbox-outline',
  assessment: 'clipboard-outline',
  content: 'book-outline',
};

interface Props {
  query: Query<PlanPreview>;
  /** The button that confirms the change. It appears only under a preview. */
  children: ReactNode;
}

export function ChangePreview({ query, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const preview = useServerData(query);
  if (!preview.data || preview.failure !== undefined) return <Pending source={preview} />;

  const { today, stageName, stageDay, stops, starts, passedOver } = preview.data;
  const stoppedWork = stops.filter((item) => item.kind !== 'content');
  const hiddenContent = stops.filter((item) => item.kind === 'content');
  const startDates = [...new Set(starts.map((item) => item.date))];
  const titles = passedOver.map((task) => task.title).join(', ');
  return (
    <>
      <Fact label={t('planChange.today')} value={`${stageName} · ${format.stageDay(stageDay)}`} />
      <MovedTasks preview={preview.data} />
      <PlanItems heading={t('planChange.stops')} tone="error" items={stoppedWork} />
      {hiddenContent.length > 0 && (
        <PlanItems heading={t('planChange.leavesLibrary')} tone="error" items={hiddenContent} />
      )}
      {starts.length === 0 && (
        <PlanItems heading={t('planChange.startsToday')} tone="success" items={[]} />
      )}
      {startDates.map((date) => (
        <PlanItems
          key={date}
          heading={
            date === today
              ? t('planChange.startsToday')
              : t('planChange.startsOn', { date: format.weekday(date) })
          }
          tone="success"
          items={starts.filter((item) => item.date === date)}
        />
      ))}
      {titles !== '' && <Notice tone="warning" message={t('planChange.passedOver', { titles })} />}
      <MissesNotice kind="withdrawnMisses" misses={preview.data.withdrawnMisses} />
      <MissesNotice kind="returningMisses" misses={preview.data.returningMisses} />
      {children}
    </>
  );
}

interface MissesProps {
  kind: 'withdrawnMisses' | 'returningMisses';
  misses: Misses | undefined;
}

function MissesNotice({ kind, misses }: MissesProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!misses) return null;
  const { count, firstDate, lastDate } = misses;
  const dates = [...new Set([firstDate, lastDate])].map(format.dayAndMonth).join(' – ');
  return <Notice tone="info" message={t(`planChange.${kind}`, { count, dates })} />;
}

interface PlanItemsProps {
  heading: string;
  tone: Tone;
  items: PlanItem[];
}

export function PlanItems({ heading, tone, items }: PlanItemsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap="xxs">
      <GroupLabel>{heading}</GroupLabel>
      {items.length === 0 && <Text ink="secondary">{t('planChange.nothing')}</Text>}
      {items.map(({ id, kind, title }) => (
        <Inline
          key={id}
          $gap="xs"
          accessible
          aria-label={`${heading}: ${title}, ${t(`planChange.kinds.${kind}`)}`}
        >
          <Icon name={ICONS[kind]} ink={tone} size={20} />
          <Text>{title}</Text>
        </Inline>
      ))}
    </Stack>
  );
}
