import fastifyCompress from '@fastify/compress';
import fastifyEtag from '@fastify/etag';
import type { FastifyInstance, RouteOptions } from 'fastify';

/** Chosen by measuring: see "On a poor connection" in docs/performance.md. */
const GZIP_LEVEL = 3;
const SMALLEST_COMPRESSED_BYTES = 1024;

/** Up to this size, compressing at once costs less CPU than handing the work to another thread. */
const LARGEST_COMPRESSED_AT_ONCE_BYTES = 128 * 1024;

/**
 * Answers 304 where the caller already holds the reply, and otherwise compresses it. The route runs in
 * full either way, so access is checked and the audit log is written.
 */
export async function keepRepliesSmall(fastify: FastifyInstance): Promise<void> {
  // Weak, because one ETag stands for both the plain and the compressed reply.
  await fastify.register(fastifyEtag, { weak: true });

  fastify.addHook('onRoute', (route) => {
    if (mayReplyWithSecret(route)) route.compress = false;
  });
  await fastify.register(fastifyCompress, {
    // Android asks for nothing else.
    encodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL },
    threshold: SMALLEST_COMPRESSED_BYTES,
    syncThreshold: LARGEST_COMPRESSED_AT_ONCE_BYTES,
    globalDecompression: false,
  });
}

/**
 * A compressed reply's length gives hints about what it holds. Tokens and codes are only ever in the
 * reply to a change, and on an invite's page.
 */
function mayReplyWithSecret({ method, url }: RouteOptions): boolean {
  return method !== 'GET' || url.startsWith('/join/');
}
