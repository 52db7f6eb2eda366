import path from 'node:path';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { backUp } from './backup';
import { serveDemo } from './demo';
import { DEMO } from './demo-data';
import { operate } from './operations';
import { restore } from './restore';
import { serve } from './serve';
import { readSettings, SETTINGS_HELP, sourceOf, type Settings } from './settings';
import {
  accountLines,
  churchLines,
  demoLines,
  inviteLine,
  printable,
  summaryLines,
  undoneLines,
} from './wording';

interface Output {
  json?: boolean;
}

const settings = (): Settings => readSettings(process.env);

function report({ json }: Output, result: object, ...lines: string[]): void {
  console.log(json ? JSON.stringify(result) : lines.map(printable).join('\n'));
}

function command(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .option('--json', 'print the result as JSON');
}

export const program = new Command('ministry-records')
  .description('Weekly attendance and care notes for church department teachers.')
  .version(version)
  .showHelpAfterError('(add --help for usage)')
  .addHelpText('afterAll', SETTINGS_HELP);

command(program, 'serve', 'serve the API at /api and the web app at /').action((output: Output) =>
  serve(settings(), (url) => report(output, { url }, `Ministry Records is at ${url}`)),
);
command(program, 'demo', 'serve a sample church, kept in DATA_DIR/demo')
  .option('--reset', "discard the demo's data and date a new sample from today")
  .action((options: Output & { reset?: boolean }) =>
    serveDemo(
      readSettings({ ...process.env, DATABASE_URL: '', SECRET: '' }),
      options.reset ?? false,
      (url, dataDir) => report(options, { url, dataDir, ...DEMO }, ...demoLines(url, dataDir)),
    ),
  );

const church = program.command('church').description('register and manage churches');
command(church, 'add <name>', 'register a church, with an invite for its first minister')
  .requiredOption('--timezone <zone>', 'where its Sundays begin and end, such as Asia/Seoul')
  .action(async (name: string, { timezone, ...output }: Output & { timezone: string }) => {
    const added = await operate(settings(), 'addChurch', { name, timezone });
    report(output, added, `Church id: ${added.churchId}`, inviteLine(added.inviteCode));
  });
command(church, 'list', 'list the churches and their departments').action(
  async (output: Output) => {
    const churches = await operate(settings(), 'listChurches');
    const lines = churches.flatMap(churchLines);
    if (lines.length === 0) lines.push('No churches yet. Use "church add".');
    report(output, { churches }, ...lines);
  },
);
command(church, 'edit <id>', "correct a church's name or time zone")
  .option('--name <name>', 'its name, as teachers search for it')
  .option('--timezone <zone>', 'records stay in the weeks that they were made for')
  .action(async (id: string, options: Output & { name?: string; timezone?: string }) => {
    const { name, timezone } = options;
    const edited = await operate(settings(), 'editChurch', id, { name, timezone });
    report(options, edited, `The church is ${edited.name}, in ${edited.timezone}.`);
  });
for (const [usage, description, active] of [
  ['deactivate <id>', 'shut everyone out of a church, and keep its data', false],
  ['activate <id>', 'open a deactivated church again', true],
] as const) {
  command(church, usage, description).action(async (churchId: string, output: Output) => {
    await operate(settings(), 'setChurchActive', churchId, active);
    report(output, { churchId, active }, `The church is ${active ? 'active' : 'inactive'}.`);
  });
}

const account = program.command('account').description('find people');
command(account, 'list', 'list the accounts, with their emails and memberships')
  .option('--search <text>', 'part of a name or an email')
  .action(async (options: Output & { search?: string }) => {
    const accounts = await operate(settings(), 'listAccounts', options.search ?? '');
    const lines = accounts.flatMap(accountLines);
    if (lines.length === 0) lines.push('No account was found.');
    report(options, { accounts }, ...lines);
  });

const invite = program.command('invite').description('invite ministers');
command(invite, 'add', 'make a code that turns its holder into a minister')
  .requiredOption('--church <id>', 'from "church list"')
  .option('--department <id>', 'without it, the holder names a new department')
  .action(async (options: Output & { church: string; department?: string }) => {
    const target = { churchId: options.church, departmentId: options.department };
    const added = await operate(settings(), 'addInvite', target);
    report(options, added, inviteLine(added.inviteCode));
  });
const password = program.command('password').description('help someone who forgot a password');
command(password, 'reset <email>', 'make a one-time code for setting a new password').action(
  async (email: string, output: Output) => {
    const reset = await operate(settings(), 'issuePasswordReset', email);
    report(output, reset, `Password reset code (one use, 24 hours): ${reset.code}`);
  },
);

command(program, 'backup <file>', 'write the database and its secret to a new file').action(
  async (given: string, output: Output) => {
    const file = path.resolve(given);
    const source = sourceOf(settings());
    const summary = await backUp(settings(), file);
    report(
      output,
      { file, source, ...summary },
      `Backed up to ${file}`,
      `  From:           ${source}`,
      ...summaryLines(summary),
      'It holds every memo. Keep it private, and keep a copy on another machine.',
    );
  },
);
command(program, 'restore <file>', 'load a backup into an empty DATA_DIR or DATABASE_URL').action(
  async (file: string, output: Output) => {
    const restored = await restore(settings(), file);
    const undone = undoneLines(restored.createdAt);
    report(
      output,
      { ...restored, warning: undone.join(' ') },
      `Restored the backup of ${restored.createdAt}.`,
      ...summaryLines(restored),
      ...undone,
    );
  },
);
