import { fileURLToPath } from 'node:url';

// The bundle lies in dist/bin, as deep as this file, so both find these by the same steps.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const ROUTINES_FOLDER = fileURLToPath(new URL('../sql', import.meta.url));
export const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));
