import { decode } from 'base-64';
import { jwtDecode } from 'jwt-decode';

// jwt-decode looks for a global atob.
globalThis.atob ??= decode;

/** Reads without verifying: only the server judges a token. */
export function readClaims(accessToken: string): { userId: string; expiresAt: number } {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(accessToken);
  return { userId: sub, expiresAt: exp * 1000 };
}
