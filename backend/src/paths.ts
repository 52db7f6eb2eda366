import { fileURLToPath } from 'node:url';

// The bundle lies in dist/bin, as deep as this file, so both find these by the same steps.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const ROUTINES_FOLDER = fileURLToPath(new URL('../sql', import.meta.url));
export const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

// Only a build has the next two, beside the bundle. Tests run the server from its sources.
export const IS_BUILT = import.meta.url.endsWith('.mjs');
export const DATABASE_THREAD = fileURLToPath(new URL('database-thread.mjs', import.meta.url));
export const EMPTY_DATABASE = fileURLToPath(new URL('empty-database.tgz', import.meta.url));
