import type { PathwayPart } from '@mendalong/shared/contracts/drafts';
import type { Assessment, TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Condition, Question } from '@mendalong/shared/contracts/questions';
import type { TaskTiming } from '@mendalong/shared/contracts/taskTiming';
import { isBuiltInLimit } from '@mendalong/shared/rules/builtInLimits';
import { chosenOptions } from '@mendalong/shared/rules/choices';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import { anyOf, describeNumberComparison, describeRule } from '@mendalong/shared/text/ruleWords';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import { useTranslation } from 'react-i18next';
import { useReader } from '#hooks/useReader.ts';
import { useFormat } from '#localization/useFormat.ts';

interface PathwayWording {
  /** For a rule, its sentence. */
  title: (part: PathwayPart) => string;
  /** For a rule, the alert that it raises and what the patient is asked to do. */
  kind: (part: PathwayPart) => string;
  days: (first: number, last: number) => string;
  /** For example: "Every day at 8:00 and 20:00, days 1 to 42". */
  taskTiming: (task: TaskTiming & Pick<TaskTemplate, 'offsets' | 'dayFrom' | 'dayTo'>) => string;
  assessmentTiming: (assessment: Assessment) => string;
  /** For example: "Asked only if the answer to “Any pain?” is “Yes”." */
  condition: (questions: Question[], showIf: Condition) => string;
}

export function usePathwayWording(): PathwayWording {
  const { t } = useTranslation();
  const format = useFormat();
  const { stageDay } = format;
  const reader = useReader();

  const days: PathwayWording['days'] = (first, last) => {
    if (first === last) return stageDay(first);
    if (first >= 1) return t('pathways.days', { first, last });
    if (last < 1) return t('pathways.daysToGo', { first: 1 - first, last: 1 - last });
    return `${stageDay(first)} – ${stageDay(last)}`;
  };

  return {
    days,
    title({ title, rule, choices, reading }) {
      if (reading) return t(`readings.type.${reading}`);
      const name = title ?? t('pathways.removedSubject');
      return rule ? describeRule({ rule, subject: name, choices }, reader) : name;
    },
    kind({ kind, rule, askedIn }) {
      if (!rule) return t(`pathways.kind.${kind}`);
      const raises = t(`pathways.raises.${rule.severity}`);
      const action = rule.action && t(`pathwayForms.actions.${rule.action}`);
      const origin = isBuiltInLimit(rule) ? t('pathways.builtIn') : askedIn;
      return [origin, raises, action].filter(Boolean).join(' · ');
    },
    taskTiming(task) {
      const timing = describeTiming(task, format);
      const { dayFrom: first, dayTo: last } = task;
      if (countsFromProcedure(task)) return timing;
      if (first >= 1 && last > first) return t('taskTiming.onDays', { timing, first, last });
      return `${timing}, ${days(first, last).toLowerCase()}`;
    },
    assessmentTiming({ dueDayOffset, repeat, timePoints = [], isAnyTime }) {
      if (isAnyTime) return t('assessmentForms.timings.anyTime');
      if (timePoints.length > 0) {
        return timePoints
          .map(({ name, opensDay, closesDay }) => `${name} · ${days(opensDay, closesDay)}`)
          .join('\n');
      }
      const howOften = t(`assessmentForms.timings.${repeat?.every ?? 'never'}`);
      return `${howOften} · ${days(dueDayOffset, repeat?.lastDay ?? dueDayOffset)}`;
    },
    condition(questions, showIf) {
      const removed = t('pathways.removedSubject');
      const named = questions.find(({ id }) => id === showIf.questionId);
      const sentence = (answer: string): string =>
        t('assessmentForms.condition', { question: named?.text ?? removed, answer });
      if (!('optionIds' in showIf)) return sentence(describeNumberComparison(showIf, reader));
      const labels = named ? chosenOptions(named, showIf.optionIds).map(({ label }) => label) : [];
      return sentence(anyOf(labels, reader.language) || removed);
    },
  };
}
