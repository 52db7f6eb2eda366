import { ERRORS, type ErrorBody } from '@ministry-records/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeFailure, refusalFor } from '../services/failures';
import { badInput, Refusal } from '../services/refusal';

/** Fastify's own errors carry a status. Their messages may quote the request, so ours are used. */
function refusalOfRequest(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return badInput(`${field}: ${issue.message}`);
  }
  const { statusCode = 500 } = error;
  const message = `A body holds at most ${request.routeOptions.bodyLimit} bytes.`;
  if (statusCode === 413) return new Refusal('too_large', { message });
  if (statusCode === 415) return badInput('Send the body as application/json.');
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return badInput('The body is not valid JSON.');
  }
  if (statusCode === 429) return new Refusal('too_many_requests');
  return statusCode < 500 ? new Refusal('invalid_input') : undefined;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = refusalOfRequest(error, request) ?? refusalFor(error);
  const status = ERRORS[code].status;
  if (status >= 500) {
    const { method, routeOptions } = request;
    request.log.error({ method, route: routeOptions.url, failure: describeFailure(error) }, code);
  }
  void reply.code(status).send({ code, message, ...details } satisfies ErrorBody);
}
