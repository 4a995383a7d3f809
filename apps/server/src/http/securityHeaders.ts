import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const setSecurityHeaders = helmet({
  // The server's few web pages need no scripts.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      imgSrc: ["'self'"],
      styleSrc: ["'unsafe-inline'"],
    },
  },
  // Logos and videos may be shown by a page on another port or subdomain of the same site.
  crossOriginResourcePolicy: { policy: 'same-site' },
  xFrameOptions: { action: 'deny' },
});

/** Fastify's own plugin builds Helmet afresh for each request, and keeps each in memory for longer. */
export function addSecurityHeaders(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
