import { describe, expect, it } from 'vitest';
import {
  countUnderstood,
  isSafeLink,
  latestStageFirst,
  readingMinutes,
  searchLibrary,
  unreadNewestFirst,
  withMarks,
} from './library';

function item(title, fields = {}) {
  return {
    id: title,
    kind: 'article',
    title,
    body: '',
    steps: [],
    releasedOn: '2027-03-01',
    edition: 1,
    isRead: false,
    isUpdated: false,
    isUnderstood: false,
    questions: [],
    ...fields,
  };
}

function record(mark, fields = {}) {
  return { clientId: mark, contentItemId: 'Stairs', edition: 1, mark, words: '', ...fields };
}

const titlesOf = (items) => items.map(({ title }) => title);

describe('searchLibrary', () => {
  const items = [
    item('Después de la operación', { body: "Don't soak the **wound**." }),
    item('Heel slides', { kind: 'video', steps: ['Bend the knee (slowly).'] }),
  ];

  it.each([
    ['case', 'HEEL', ['Heel slides']],
    ['accents in the text', 'operacion', ['Después de la operación']],
    ['accents in the search', 'héel', ['Heel slides']],
    ['stray spaces and word order', ' slides   heel ', ['Heel slides']],
    ['the curly apostrophe that phones type', 'don’t', ['Después de la operación']],
    ['a missing apostrophe', 'dont', ['Después de la operación']],
    ['question marks', '¿operación?', ['Después de la operación']],
    ['an English plural', 'wounds', ['Después de la operación']],
    ['a Spanish plural', 'operaciones', ['Después de la operación']],
    ['the ending of a verb', 'sliding', ['Heel slides']],
  ])('ignores %s', (_what, search, titles) => {
    expect(titlesOf(searchLibrary(items, search))).toEqual(titles);
  });

  it('looks in the steps', () => {
    expect(titlesOf(searchLibrary(items, '(slowly'))).toEqual(['Heel slides']);
  });

  it('does not cut a short word down to letters that any text holds', () => {
    expect(searchLibrary(items, 'bed')).toEqual([]);
  });

  it('needs every word', () => {
    expect(searchLibrary(items, 'heel wound')).toEqual([]);
  });
});

describe('latestStageFirst', () => {
  it('turns the stages round, and keeps the order within each', () => {
    const items = [
      item('Packing', { stage: { startDayOffset: -6 } }),
      item('Pain', { stage: { startDayOffset: 1 } }),
      item('Wound', { stage: { startDayOffset: 1 } }),
    ];

    expect(titlesOf(latestStageFirst(items))).toEqual(['Pain', 'Wound', 'Packing']);
  });
});

describe('isSafeLink', () => {
  it.each(['https://example.test', 'HTTP://example.test', 'mailto:a@example.test', 'tel:911'])(
    'allows %s',
    (url) => expect(isSafeLink(url)).toBe(true)
  );

  it.each(['javascript:alert(1)', 'file:///notes', 'intent://scan', 'mendalong://join/A', '/page'])(
    'refuses %s',
    (url) => expect(isSafeLink(url)).toBe(false)
  );
});

describe('unreadNewestFirst', () => {
  it('leads with the latest release, and leaves out what has been read', () => {
    const items = [
      item('Late', { releasedOn: '2027-03-04' }),
      item('Early'),
      item('Read', { isRead: true }),
    ];

    expect(titlesOf(unreadNewestFirst(items))).toEqual(['Late', 'Early']);
  });

  it('puts an answer before any release', () => {
    const items = [
      item('Answered', { questions: [{ answer: { words: 'Yes.' } }] }),
      item('Late', { releasedOn: '2027-03-04' }),
    ];

    expect(titlesOf(unreadNewestFirst(items))).toEqual(['Answered', 'Late']);
  });

  it('puts an updated item before any release', () => {
    const items = [
      item('Updated', { isUpdated: true }),
      item('Late', { releasedOn: '2027-03-04' }),
    ];

    expect(titlesOf(unreadNewestFirst(items))).toEqual(['Updated', 'Late']);
  });
});

describe('countUnderstood', () => {
  it('counts an item that has left the library only if it was understood', () => {
    const items = [
      { status: 'opened', isInLibrary: true },
      { status: 'opened', isInLibrary: false },
      { status: 'understood', isInLibrary: false },
    ];

    expect(countUnderstood(items)).toEqual({ understood: 1, total: 2 });
  });
});

describe('withMarks', () => {
  it('leaves other items alone', () => {
    expect(withMarks(item('Sleep'), [record('opened')]).isRead).toBe(false);
  });

  it('lays no mark for an earlier edition over the new one', () => {
    const updated = item('Stairs', { edition: 2, isUpdated: true });

    expect(withMarks(updated, [record('opened'), record('understood')])).toEqual(updated);
  });

  it('still shows a question about an earlier edition', () => {
    const marked = withMarks(item('Stairs', { edition: 2 }), [record('question')]);

    expect(marked.questions).toMatchObject([{ edition: 1 }]);
  });

  it('takes understanding back when a question follows it', () => {
    const marked = withMarks(item('Stairs'), [record('understood'), record('question')]);

    expect(marked.isUnderstood).toBe(false);
  });

  it('shows a question once when the server has it and the outbox still does too', () => {
    const asked = item('Stairs', { questions: [{ id: 'question', answer: null }] });

    expect(withMarks(asked, [record('question')]).questions).toHaveLength(1);
  });
});

describe('a reading time', () => {
  it('is one minute for up to 120 words, with the title', () => {
    expect(readingMinutes(item('Stairs', { body: 'step '.repeat(119) }))).toBe(1);
  });

  it('is rounded up', () => {
    expect(readingMinutes(item('Stairs', { body: 'step '.repeat(120) }))).toBe(2);
  });

  it('does not count Markdown signs as words', () => {
    expect(readingMinutes(item('Escaleras', { body: '- sí\n## | \n'.repeat(119) }))).toBe(1);
  });
});
