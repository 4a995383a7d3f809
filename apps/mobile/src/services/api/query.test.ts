import { z } from 'zod';
import { defineQuery } from './query';

const query = defineQuery({ schema: z.object({ title: z.string().max(5) }), url: () => '/task' })();

it('reads a reply that was stored under a looser limit', () => {
  expect(query.read({ title: 'Ankle pumps' })).toEqual({ title: 'Ankle pumps' });
});

it('does not read a reply of another shape', () => {
  expect(query.read({ name: 'Walk' })).toBeUndefined();
});
