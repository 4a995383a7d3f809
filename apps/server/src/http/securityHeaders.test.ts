import { expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

it.each(['/health', '/today', '/keep-account/unknown', '/no-such-route'])(
  'sends the security headers from %s',
  async (path) => {
    const { headers } = await server.visitor.get(path);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'cross-origin-resource-policy': 'same-site',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  }
);
