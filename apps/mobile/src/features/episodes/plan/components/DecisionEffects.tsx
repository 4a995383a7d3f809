import type {
  Asked,
  DecisionPreview,
  EffectToday,
  PreviewedRule,
  TaskEffect,
} from '@mendalong/shared/contracts/decisionPreview';
import { describeChange } from '@mendalong/shared/text/ownChangeWords';
import { describeRule } from '@mendalong/shared/text/ruleWords';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Icon, type IconName } from '#components/ui/Icon.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { Tone } from '#theme/theme.ts';
import { PlanItems } from '#features/episodes/patient/components/ChangePreview.tsx';
import { useTaskWording } from '../useTaskWording';

const OUTCOME_LOOKS: Record<EffectToday['outcome'], { icon: IconName; tone: Tone }> = {
  taken: { icon: 'checkmark-circle-outline', tone: 'success' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'neutral' },
  asked: { icon: 'time-outline', tone: 'accent' },
  passed: { icon: 'warning-outline', tone: 'warning' },
  withdrawn: { icon: 'close-circle-outline', tone: 'error' },
};

/** All that a decision would do, for the nurse to read before confirming it. */
export function DecisionEffects({ preview }: { preview: DecisionPreview }): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const { change, tasks, tasksToday, stops, starts, passedOver } = preview;
  const { action } = change.decision;
  const changesNoDay = tasks.length === 0 && action !== 'answer_options' && action !== 'set_target';
  const titles = passedOver.map(({ title }) => title).join(', ');

  return (
    <>
      {/* What an answer starts and stops is listed below, with its dates. */}
      <Text variant="strong">{describeChange({ ...change, starts: [], stops: [] }, reader)}</Text>
      {changesNoDay && <Notice tone="warning" message={t('patientPlan.changesNoDay')} />}
      {tasks.map((effect, position) => (
        <TaskEffectCard key={position} effect={effect} />
      ))}
      {tasksToday.length > 0 && <EffectsToday effects={tasksToday} />}
      {stops.length > 0 && <PlanItems heading={t('patientPlan.goes')} tone="error" items={stops} />}
      {starts.length > 0 && (
        <PlanItems heading={t('patientPlan.comes')} tone="success" items={starts} />
      )}
      <Rules heading={t('patientPlan.stoppingRules')} tone="error" rules={preview.stoppingRules} />
      <Rules
        heading={t('patientPlan.startingRules')}
        tone="success"
        rules={preview.startingRules}
      />
      {titles !== '' && <Notice tone="warning" message={t('planChange.passedOver', { titles })} />}
    </>
  );
}

function TaskEffectCard({ effect }: { effect: TaskEffect }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, firstDate, lastDate, days, before, after } = effect;
  const dates = useTaskWording().dates(firstDate, lastDate);
  const describe = (asked: Asked | null): string =>
    asked
      ? [describeTiming(asked, format), asked.instructions].filter(Boolean).join('\n')
      : t('patientPlan.notAsked');

  return (
    <Card>
      <Stack $gap="xxs">
        <Text variant="strong">{title}</Text>
        <Text variant="small" ink="secondary">
          {lastDate === null ? dates : `${dates} · ${t('patientPlan.days', { count: days })}`}
        </Text>
      </Stack>
      {before && (
        <Stack accessible $gap="xxs">
          <GroupLabel>{t('patientPlan.before')}</GroupLabel>
          <Text ink="secondary">{describe(before)}</Text>
        </Stack>
      )}
      <Stack accessible $gap="xxs">
        <GroupLabel>{t(before ? 'patientPlan.after' : 'patientPlan.starts')}</GroupLabel>
        <Text ink={after ? 'text' : 'error'}>{describe(after)}</Text>
      </Stack>
    </Card>
  );
}

function EffectsToday({ effects }: { effects: EffectToday[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasSeveralTasks = new Set(effects.map(({ title }) => title)).size > 1;
  const nameOf = ({ title, dueAt }: EffectToday): string => {
    if (dueAt === null) return title;
    return hasSeveralTasks ? `${title}, ${format.time(dueAt)}` : format.time(dueAt);
  };
  return (
    <Stack $gap="xxs">
      <GroupLabel>{t('patientPlan.today')}</GroupLabel>
      {effects.map((effect, position) => (
        <Line
          key={position}
          {...OUTCOME_LOOKS[effect.outcome]}
          words={t(`patientPlan.outcomes.${effect.outcome}`, { name: nameOf(effect) })}
        />
      ))}
    </Stack>
  );
}

interface RulesProps {
  heading: string;
  tone: Tone;
  rules: PreviewedRule[];
}

function Rules({ heading, tone, rules }: RulesProps): ReactElement | null {
  const reader = useReader();
  if (rules.length === 0) return null;
  return (
    <Stack $gap="xxs">
      <GroupLabel>{heading}</GroupLabel>
      {rules.map((named) => (
        <Line
          key={named.rule.id}
          icon="notifications-outline"
          tone={tone}
          words={describeRule(named, reader)}
        />
      ))}
    </Stack>
  );
}

function Line({ icon, tone, words }: { icon: IconName; tone: Tone; words: string }): ReactElement {
  return (
    <Inline $gap="xs">
      <Icon name={icon} ink={tone} size={20} />
      <Fill>
        <Text>{words}</Text>
      </Fill>
    </Inline>
  );
}
