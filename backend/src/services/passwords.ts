import { argon2id, hash, verify } from 'argon2';
import pLimit from 'p-limit';
import { Refusal } from './refusal';

const COST = { type: argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 } as const;
const LONGEST_QUEUE = 500;

// One at a time bounds the memory, and leaves the other cores and threads to everything else.
const slots = pLimit(1);

/** Runs work that hashes a password, once it is its turn. */
export async function inHashingSlot<Result>(work: () => Promise<Result>): Promise<Result> {
  if (slots.pendingCount >= LONGEST_QUEUE) throw new Refusal('too_many_requests');
  return slots(work);
}

export function hashPassword(password: string): Promise<string> {
  return inHashingSlot(() => hash(password, COST));
}

/** Call inside a hashing slot. Takes as long without an account as with one. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, password);
  await hash(password, COST);
  return false;
}
