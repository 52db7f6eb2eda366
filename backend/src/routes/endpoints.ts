import {
  DEVICE_ID_HEADER,
  deviceIdField,
  endpoints,
  errorBody,
  LIMITS,
  type Endpoint,
  type EndpointName,
} from '@ministry-records/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { Context } from '../context';
import type { CallerContext } from '../services/caller';
import { badInput } from '../services/refusal';
import { MINUTE } from '../services/time';
import { accessTokenReader } from '../services/tokens';
import { Downloads } from './downloads';
import { handlers } from './handlers';

/** Requests a minute from one address. A whole church may share one, on its Wi-Fi. */
const ADDRESS_LIMITS: Partial<Record<EndpointName, number>> = {
  register: 300,
  signIn: 300,
  refresh: 1200,
  signOut: 300,
  resetPassword: 60,
  verifyPin: 600,
  redeemInvite: 120,
  regeneratePin: 120,
  changeCredentials: 60,
  eraseAccount: 60,
  checkInvite: 120,
  getChurch: 600,
  makeResetCode: 120,
  inviteMinister: 120,
};

/** The types of `handlers` tie each one to its endpoint, which a loop over them all cannot say. */
type AnyHandler = (context: Context, request: FastifyRequest) => Promise<object | undefined>;

function schemaOf(name: EndpointName, endpoint: Endpoint): FastifySchema {
  const { summary, params, query, body, reply, open } = endpoint;
  return {
    operationId: name,
    summary,
    security: open ? [] : [{ accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: reply, default: errorBody },
  };
}

function deviceIdOf(request: FastifyRequest): string {
  const { data, error } = deviceIdField.safeParse(request.headers[DEVICE_ID_HEADER] ?? '');
  if (error) throw badInput(`X-Device-Id: ${error.issues[0]?.message}`);
  return data;
}

export function registerEndpoints(api: FastifyInstance, context: Context): void {
  const readAccessToken = accessTokenReader(context);
  const downloads = new Downloads();
  api.decorateRequest('callerContext', null);

  async function requireSignIn(request: FastifyRequest): Promise<void> {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const { userId, passwordVersion } = await readAccessToken(token);
    // With the spread first, Node 20 takes five times as long to make this.
    const caller = { userId, passwordVersion, deviceId: deviceIdOf(request), ...context };
    request.setDecorator<CallerContext>('callerContext', caller);
  }

  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    const handler = handlers[name] as unknown as AnyHandler;
    const max = ADDRESS_LIMITS[name];
    api.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.bodyBytes ?? LIMITS.requestBytes,
      schema: schemaOf(name, endpoint),
      config: { rateLimit: max ? { max, timeWindow: MINUTE } : false },
      ...(endpoint.secret && { compress: false }),
      onRequest: endpoint.open ? [] : [requireSignIn],
      handler: async (request, reply) => {
        const given = endpoint.open ? context : request.getDecorator<Context>('callerContext');
        const answer = (await handler(given, request)) ?? {};
        return downloads.bodyOf(answer, reply.type('application/json; charset=utf-8').raw);
      },
    });
  }
}
