import type { ContactNote, FollowUp } from '@mendalong/shared/contracts/contactNotes';
import { useFormat } from '#localization/useFormat.ts';

interface ContactWords {
  /** "Mar 1, 9:30 AM · Nora Lindqvist" */
  byline: (note: ContactNote) => string;
  /** "Mar 2, 9:00 AM", by the clinic's clock. */
  when: (followUp: FollowUp) => string;
}

export function useContactWords(): ContactWords {
  const format = useFormat();
  return {
    byline: ({ writtenAt, authorName }) =>
      [format.dateTime(writtenAt), authorName].filter(Boolean).join(' · '),
    when: ({ date, time }) => `${format.dayAndMonth(date)}, ${format.clockTime(time)}`,
  };
}
