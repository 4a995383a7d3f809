import { appointmentsOf } from '@mendalong/shared/rules/appointments';
import { zoneNamed } from '#services/zones';
import type { Episode } from '../episodes.repository';
import type { Paper } from '../paper/paper';
import { body, caption, strong } from '../paper/styles';
import { drawTable } from '../paper/table';
import { NO_VALUE, type Wording } from './wording';

/** Left out where staff have given none, since many providers keep appointments elsewhere. */
export async function writeAppointments(
  paper: Paper,
  wording: Wording,
  episode: Episode
): Promise<void> {
  const appointments = appointmentsOf(episode.schedule, zoneNamed(episode.timeZone));
  if (appointments.length === 0) return;

  const { appointments: words, none } = wording.words;
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    footnote: words.explained,
    columns: [
      { label: words.when, share: 29 },
      { label: words.appointment, share: 44 },
      { label: words.place, share: 27 },
    ],
    rows: appointments.map(({ startsAt, isCancelled, title, note, place }) => [
      [body(wording.dateTime(startsAt)), ...(isCancelled ? [strong(words.cancelled)] : [])],
      [body(title), ...(note ? [caption(note)] : [])],
      [body(place || NO_VALUE)],
    ]),
  });
}
