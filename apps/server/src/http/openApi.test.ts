import { expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

it('describes its routes from the contracts', async () => {
  const { body } = await server.visitor.get('/openapi.json');

  expect(JSON.stringify(body.paths['/invites/redeem'].post.requestBody)).toContain('dateOfBirth');
});
