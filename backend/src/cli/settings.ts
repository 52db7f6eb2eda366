import path from 'node:path';
import * as z from 'zod';

export const BACKUP_FOLDER = 'backups';

export const SHORTEST_SECRET = 32;
export const SECRET_RULE = `must have at least ${SHORTEST_SECRET} characters. \`openssl rand -hex 32\` makes one.`;

const PORT_RULE = 'must be a number from 0 to 65535.';

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyList = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every((entry) => address.safeParse(entry).success),
    "must list your proxies' IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8.",
  );

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, PORT_RULE)
    .default('4000'),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://USER:PASSWORD@HOST/DATABASE.')
    .optional(),
  SECRET: z.string().min(SHORTEST_SECRET, SECRET_RULE).optional(),
  TRUST_PROXY: proxyList.optional(),
  PHONE_APP: z.stringbool('must be true or false.').optional(),
});

export const SETTINGS_HELP = `
Settings, read from the environment:
  HOST          address to listen on (default: 127.0.0.1)
  PORT          port to listen on (default: 4000)
  DATA_DIR      folder of the embedded database and its secret (default: ./data)
  BACKUP_DIR    folder of its daily backups (default: DATA_DIR/backups)
  DATABASE_URL  a PostgreSQL database to use in place of the embedded one
  SECRET        signs tokens and keys PINs; required with DATABASE_URL
  TRUST_PROXY   addresses of the proxies whose X-Forwarded-For is believed
  PHONE_APP     true if you have published the phone app, so that invitations offer it`;

const settings = environment.transform((given) => ({
  host: given.HOST,
  port: Number(given.PORT),
  dataDir: path.resolve(given.DATA_DIR),
  backupDir: path.resolve(given.BACKUP_DIR ?? path.join(given.DATA_DIR, BACKUP_FOLDER)),
  databaseUrl: given.DATABASE_URL,
  secret: given.SECRET,
  trustProxy: given.TRUST_PROXY?.join(),
  hasPhoneApp: given.PHONE_APP || undefined,
}));
export type Settings = z.output<typeof settings>;

/** An empty variable counts as unset. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  return settings.parse(Object.fromEntries(given));
}

/** Where the database is, without any password. */
export function sourceOf({ dataDir, databaseUrl }: Settings): string {
  return databaseUrl?.replace(/\/\/.*@/s, '//').replace(/\?.*/s, '') ?? dataDir;
}
