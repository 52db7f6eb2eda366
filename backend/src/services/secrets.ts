import { createHmac, randomInt } from 'node:crypto';
import { LIMITS } from '@ministry-records/core';
import type { Context } from '../context';

type Purpose =
  'access' | 'ticket' | 'refresh' | 'pin' | 'invite' | 'reset' | 'email' | 'invitation';

/** Without 0, O, 1, I and L, which are easily misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Each purpose has its own key, so that nothing made for one is accepted for another. */
export function keyFor({ secret }: Context, purpose: Purpose): Buffer {
  return createHmac('sha256', secret).update(purpose).digest();
}

/** Keyed with the server's secret, so that a copy of the database is not enough to try guesses. */
export function keyedHash(context: Context, purpose: Purpose, text: string): string {
  return createHmac('sha256', keyFor(context, purpose)).update(text).digest('base64url');
}

/** 132 bits, which keeps an invitation's QR code easy to scan. */
export function invitationKeyOf(context: Context, pinIssueId: string): string {
  return keyedHash(context, 'invitation', pinIssueId).slice(0, 22);
}

export function randomCode(): string {
  return Array.from({ length: LIMITS.codeLength }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function randomPin(): string {
  return String(randomInt(10 ** LIMITS.pinDigits)).padStart(LIMITS.pinDigits, '0');
}
