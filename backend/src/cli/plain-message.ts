import { DrizzleQueryError } from 'drizzle-orm';
import * as z from 'zod';

const LISTEN_ADVICE: Record<string, string> = {
  EADDRINUSE: 'is in use. Stop the program that holds it, or set PORT.',
  EACCES: 'needs more privileges. Set PORT to 1024 or above.',
};

/** One line for a person, with no stack trace and none of a query's parameters. */
export function plainMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return plainMessage(error.cause);
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, message }) => `${path.join('.')} ${message}`.trim()).join(' ');
  }
  if (!(error instanceof Error)) return String(error);
  const { syscall, code = '', port } = error as NodeJS.ErrnoException & { port?: number };
  if (syscall === 'listen' && port !== undefined && code in LISTEN_ADVICE) {
    return `Port ${port} ${LISTEN_ADVICE[code]}`;
  }
  if (syscall === 'getaddrinfo' || code === 'EADDRNOTAVAIL') {
    return `HOST is not an address of this machine (${error.message}).`;
  }
  return error.message;
}
