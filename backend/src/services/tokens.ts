import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LruMap } from 'toad-cache';
import type { Context } from '../context';
import type { Caller, CallerContext } from './caller';
import { Refusal } from './refusal';
import { keyFor } from './secrets';
import { MINUTE } from './time';

const LIFETIMES = { access: 15 * MINUTE, ticket: 10 * MINUTE };
const REMEMBERED_TOKENS = 5000;

type Kind = keyof typeof LIFETIMES;
type Verified<Claims> = Claims & { sub: string; exp: number };

export type Ticket = { departmentId: string; pinIssueId: string; hasKey: boolean };
type AccessClaims = { passwordVersion: number };

function sign(context: Context, kind: Kind, userId: string, claims: JWTPayload): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(new Date(context.clock()))
    .setExpirationTime(new Date(context.clock() + LIFETIMES[kind]))
    .sign(keyFor(context, kind));
}

async function verify<Claims>(
  context: Context,
  kind: Kind,
  token: string,
): Promise<Verified<Claims>> {
  const { payload } = await jwtVerify<Verified<Claims>>(token, keyFor(context, kind), {
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'exp'],
    currentDate: new Date(context.clock()),
  });
  return payload;
}

export function issueAccessToken(context: Context, caller: Caller): Promise<string> {
  return sign(context, 'access', caller.userId, { passwordVersion: caller.passwordVersion });
}

/** Remembers which signatures were good. It never remembers what their holders may do. */
export function accessTokenReader(context: Context): (token: string) => Promise<Caller> {
  const verified = new LruMap<Verified<AccessClaims>>(REMEMBERED_TOKENS);
  return async (token) => {
    let claims = verified.get(token);
    if (!claims) {
      claims = await verify<AccessClaims>(context, 'access', token).catch(() => undefined);
      if (claims) verified.set(token, claims);
    }
    if (!claims || claims.exp * 1000 <= context.clock()) throw new Refusal('unauthenticated');
    return { userId: claims.sub, passwordVersion: claims.passwordVersion };
  };
}

export function issueTicket(context: CallerContext, ticket: Ticket): Promise<string> {
  return sign(context, 'ticket', context.userId, ticket);
}

export async function readTicket(context: CallerContext, token: string): Promise<Ticket> {
  const ticket = await verify<Ticket>(context, 'ticket', token).catch((error: unknown) => {
    throw new Refusal(error instanceof errors.JWTExpired ? 'ticket_expired' : 'ticket_invalid');
  });
  if (ticket.sub !== context.userId) throw new Refusal('ticket_invalid');
  return ticket;
}
