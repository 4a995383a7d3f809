import type { TimelineItem } from '@mendalong/shared/contracts/timeline';
import {
  describeBreach,
  describeEntryChange,
  describeStep,
} from '@mendalong/shared/text/alertWords';
import { describeEntry } from '@mendalong/shared/text/episodeWords';
import { describeChange, describeConfirmations } from '@mendalong/shared/text/ownChangeWords';
import { describeTopic } from '@mendalong/shared/text/ruleWords';
import { useTranslation } from 'react-i18next';
import type { IconName } from '#components/ui/Icon.tsx';
import { STEP_LOOKS } from '#features/worklist/alerts/components/AlertStep.tsx';
import { SEVERITY_LOOKS } from '#features/worklist/alerts/severityLooks.ts';
import { OUTCOME_ICONS } from '#features/worklist/contactNotes/components/ContactNoteCard.tsx';
import { useReader } from '#hooks/useReader.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { Tone } from '#theme/theme.ts';
import { iconOfNote } from '../components/TaskNoteCard';
import { EVENT_ICONS } from './eventIcons';

interface TimelineLine {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Short facts, which follow the time. */
  facts: (string | null | false)[];
  /** What somebody wrote. */
  words?: string | null;
}

export function useTimelineLine(item: TimelineItem): TimelineLine {
  const { t } = useTranslation();
  const format = useFormat();
  const reader = useReader();

  switch (item.kind) {
    case 'episode': {
      const { entry, change } = item;
      return {
        icon: EVENT_ICONS[entry.event.kind],
        title: change ? describeChange(change, reader) : describeEntry(entry, format),
        facts: [
          entry.actorName,
          entry.actorName !== null && item.at === null && t('timeline.noTime'),
          ...(change ? describeConfirmations(change, reader) : []),
        ],
      };
    }
    case 'breach': {
      const { alert, breach, timesThatDay } = item;
      const { severity } = alert.rule;
      return {
        ...SEVERITY_LOOKS[severity],
        title: t(`timeline.alert.${severity}`, {
          cause: describeBreach(alert.rule, breach, reader),
        }),
        facts: [
          describeTopic(alert, reader),
          timesThatDay > 1 && t('timeline.lastOf', { total: timesThatDay }),
          describeEntryChange(alert.rule, breach, reader),
        ],
      };
    }
    case 'alert_step': {
      const { alerts, step } = item;
      const topics = new Set(alerts.map((alert) => describeTopic(alert, reader)));
      return {
        icon: STEP_LOOKS[step.kind].name,
        title: describeStep(step, reader),
        facts: [t('timeline.alerts', { count: alerts.length }), ...topics],
        words: step.note,
      };
    }
    case 'contact': {
      const { outcome, authorName, words } = item.note;
      const title = t('timeline.contact', { outcome: t(`contactNotes.outcomes.${outcome}`) });
      return { icon: OUTCOME_ICONS[outcome], title, facts: [authorName], words };
    }
    case 'response': {
      const { title, score, submittedByName } = item.response;
      return {
        icon: 'clipboard-outline',
        title: t('timeline.answered', { title }),
        facts: [
          score !== null && t('patient.score', { score: format.number(score) }),
          submittedByName,
        ],
      };
    }
    case 'message': {
      const { isFromStaff, authorName, words, photoCount } = item.message;
      const name = authorName ?? t(isFromStaff ? 'updates.careTeam' : 'updates.formerMember');
      return {
        icon: isFromStaff ? 'paper-plane-outline' : 'chatbubble-outline',
        title: t('timeline.wrote', { name }),
        facts: [photoCount > 0 && t('writing.photos', { count: photoCount })],
        words,
      };
    }
    case 'question':
      return {
        icon: 'help-circle-outline',
        title: t('timeline.asked', { title: item.itemTitle }),
        facts: [],
        words: item.question.words,
      };
    case 'question_answer': {
      const { answer } = item.question;
      return {
        icon: 'paper-plane-outline',
        title: t('timeline.questionAnswered', { title: item.itemTitle }),
        facts: [answer?.staffName ?? t('updates.careTeam')],
        words: answer?.words,
      };
    }
    case 'task_note': {
      const { note } = item;
      const seenBy = t('task.seenBy', { name: note.seenByName ?? t('updates.careTeam') });
      const heading = note.state === 'skipped' ? 'timeline.skipped' : 'timeline.noted';
      return {
        icon: iconOfNote(note),
        title: t(note.isUseTooSoon ? 'timeline.tooSoon' : heading, { title: note.taskTitle }),
        facts: [note.author?.name ?? null, note.seenAt !== null && seenBy],
        words: note.words,
      };
    }
  }
}
