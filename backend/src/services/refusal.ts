import { ERRORS, type ErrorBody, type ErrorCode } from '@ministry-records/core';

/** A request that the rules turn down. Its message is safe to show to whoever asked. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Partial<Omit<ErrorBody, 'code'>> = {},
  ) {
    super(details.message ?? ERRORS[code].message);
  }
}

/** The row that a query found. A hidden row and an unknown id get the same answer. */
export function firstOrRefuse<Row>([row]: Row[], otherwise: ErrorCode = 'no_access'): Row {
  if (row === undefined) throw new Refusal(otherwise);
  return row;
}

export const badInput = (message: string): Refusal => new Refusal('invalid_input', { message });

export function holdToLimit(count: number, limit: number, what: string): void {
  if (count > limit)
    throw new Refusal('limit_reached', { message: `The limit is ${limit} ${what}.` });
}
