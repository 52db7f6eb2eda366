import fs from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the contents in the name of every file in these folders. */
const HASHED_FOLDERS = ['_expo/static', 'assets'];

const FILES = { preCompressed: true, decorateReply: false, suppressWarning: true };

const SECURITY_POLICY = {
  contentSecurityPolicy: {
    directives: {
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A church may serve plain HTTP on its own network.
      upgradeInsecureRequests: null,
    },
  },
};

/** Serves the web build. Any path that names no file is one of the app's own screens. */
export async function serveWeb(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, SECURITY_POLICY);
  for (const folder of HASHED_FOLDERS) {
    await app.register(fastifyStatic, {
      ...FILES,
      root: path.join(root, folder),
      prefix: `/${folder}/`,
      dotfiles: 'allow',
      index: false,
      immutable: true,
      maxAge: '1y',
    });
  }
  await app.register(fastifyStatic, {
    ...FILES,
    root,
    wildcard: false,
    globIgnore: HASHED_FOLDERS.map((folder) => `${folder}/**`),
    decorateReply: true,
  });

  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && path.extname(pathname) === '';
    return isScreen && fs.existsSync(path.join(root, 'index.html'))
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found', message: 'There is no such page.' });
  });
}
