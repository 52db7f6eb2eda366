import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { API_ROOT, LIMITS, SERVER_TIME_HEADER } from '@ministry-records/core';
import Fastify, {
  errorCodes,
  LogController,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { Refusal } from '../services/refusal';
import { timeOf } from '../services/time';
import { registerEndpoints } from './endpoints';
import { answerError } from './errors';

export interface ApiOptions {
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string | false;
  /** True logs to standard output. */
  logger?: boolean | { stream: { write(line: string): void } };
  /** Off only in tests and benchmarks, where every request comes from one address. */
  addressLimits?: boolean;
}

// Setting up a stream would cost more than compressing a roster does.
const COMPRESSION = {
  encodings: ['gzip' as const],
  syncThreshold: 65_536,
  zlibOptions: { level: 2 },
  globalDecompression: false,
};

/** Clients name a content type even when they send no body, and Fastify would refuse that. */
function acceptEmptyBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}

/** The server with the API under /api. It is not yet ready, so more can be registered on it. */
export async function buildApi(
  context: Context,
  { trustProxy = false, logger = false, addressLimits = true }: ApiOptions = {},
): Promise<FastifyInstance> {
  const addApiHeaders = (reply: FastifyReply): FastifyReply =>
    reply.header(SERVER_TIME_HEADER, timeOf(context)).header('cache-control', 'no-store');

  const app = Fastify({
    trustProxy,
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 30_000,
    // Ends a download that has stalled.
    connectionTimeout: 60_000,
    // A request that arrives during shutdown is served, rather than refused in another format.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => answerError(error, request, addApiHeaders(reply)),
  });

  await app.register(
    async (api) => {
      api.setValidatorCompiler(validatorCompiler);
      api.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
      api.setErrorHandler(answerError);
      api.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
      api.addHook('onSend', (_request, reply, _payload, done) => {
        addApiHeaders(reply);
        done();
      });
      acceptEmptyBodies(api);

      // JSON is never a page, and the plugin would work a content policy out again for each answer.
      await api.register(helmet, { contentSecurityPolicy: false });
      await api.register(compress, COMPRESSION);
      if (addressLimits) await api.register(rateLimit, { global: false });
      await api.register(swagger, {
        openapi: {
          info: { title: 'Ministry Records', version: '1' },
          components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
        },
        transform: jsonSchemaTransform,
      });
      api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
      registerEndpoints(api, context);
    },
    { prefix: API_ROOT },
  );
  return app;
}
