import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// Validators derive from a file's size and modification time, which two builds can share.
const UNVERSIONED_FILE_OPTIONS = { immutable: false, maxAge: 0, etag: false, lastModified: false };

/** Serves the browser build. Every path outside `/api` and `/assets` is a screen of the app. */
export async function registerWebApp(server: FastifyInstance, webDirectory: string): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await server.register(staticFiles, {
    root: `${webDirectory}/assets`,
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  server.get('/service-worker.js', (_request, reply) =>
    reply.sendFile('service-worker.js', webDirectory, UNVERSIONED_FILE_OPTIONS),
  );
  server.get('/*', (request, reply) => {
    if (request.url.startsWith('/api/')) return reply.callNotFound();
    return reply.sendFile('index.html', webDirectory, UNVERSIONED_FILE_OPTIONS);
  });
}
