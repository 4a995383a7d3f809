import { rowsOf } from './keptPages';

const list = { read: (reply) => reply, keyOf: ({ name }) => name };
const page = (askedAt, ...items) => ({ askedAt, reply: { items } });

it('shows a row once when a new one has pushed it onto the next page', () => {
  const pages = [
    page(1, { name: 'Ada' }, { name: 'Ben' }),
    page(2, { name: 'Ben' }, { name: 'Cy' }),
  ];

  expect(rowsOf(pages, list)).toEqual([{ name: 'Ada' }, { name: 'Ben' }, { name: 'Cy' }]);
});

it('shows a row that has risen to the top as it is now', () => {
  const pages = [
    page(2, { name: 'Cy', alerts: 1 }, { name: 'Ada' }),
    page(1, { name: 'Cy', alerts: 0 }),
  ];

  expect(rowsOf(pages, list)).toEqual([{ name: 'Cy', alerts: 1 }, { name: 'Ada' }]);
});
