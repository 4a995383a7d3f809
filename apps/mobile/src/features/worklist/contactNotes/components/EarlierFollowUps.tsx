import type { NoteToFollowUp } from '@mendalong/shared/contracts/contactNotes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import type { NoteForm } from '../typedNote';
import { useContactWords } from '../useContactWords';

interface Props {
  form: NoteForm;
  notes: NoteToFollowUp[];
}

/** A switch for each open follow-up that the new note may complete. */
export function EarlierFollowUps({ form, notes }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { when } = useContactWords();
  const { outcome, followUp: nextFollowUp, followsUp = [] } = useWatch({ control: form.control });
  if (notes.length === 0 || outcome === undefined) return null;

  const leavesNone = nextFollowUp === 'none' && notes.every(({ id }) => followsUp.includes(id));

  function turn(noteId: string, isOn: boolean): void {
    const others = followsUp.filter((id) => id !== noteId);
    form.setValue('followsUp', isOn ? [...others, noteId] : others);
  }

  return (
    <>
      {notes.map(({ id, words, followUp }) => (
        <SwitchRow
          key={id}
          title={t('contactNotes.completes', { when: when(followUp) })}
          caption={words || undefined}
          value={followsUp.includes(id)}
          onChange={(isOn) => turn(id, isOn)}
        />
      ))}
      {outcome !== 'spoke' && leavesNone && (
        <Notice tone="warning" message={t('contactNotes.nothingLeft')} />
      )}
    </>
  );
}
