import type * as Argon2 from 'argon2';
import pLimit from 'p-limit';
import { Refusal } from './refusal';

// Of argon2id, which is the library's default.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const LONGEST_QUEUE = 500;

// One at a time bounds the memory, and leaves the other cores and threads to everything else.
const slots = pLimit(1);

/** It is native code, which not every system has a build of. */
export const loadHasher = (): Promise<typeof Argon2> =>
  import('argon2').catch((cause: unknown) => {
    throw new Error(
      'argon2 has no build for this system. Install a C++ compiler and Python, then install this package again.',
      { cause },
    );
  });

/** Runs work that hashes a password, once it is its turn. */
export async function inHashingSlot<Result>(work: () => Promise<Result>): Promise<Result> {
  if (slots.pendingCount >= LONGEST_QUEUE) throw new Refusal('too_many_requests');
  return slots(work);
}

export function hashPassword(password: string): Promise<string> {
  return inHashingSlot(async () => (await loadHasher()).hash(password, COST));
}

/** Call inside a hashing slot. Takes as long without an account as with one. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  const { hash, verify } = await loadHasher();
  if (stored) return verify(stored, password);
  await hash(password, COST);
  return false;
}
