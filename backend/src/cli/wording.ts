// What the commands print for a person.
import type { AccountListing } from '../services/account-list';
import type { ChurchListing } from '../services/operator';
import { DAY } from '../services/time';
import type { BackupSummary } from './backup-file';
import { DEMO } from './demo-data';

export const inviteLine = (inviteCode: string): string =>
  `Invite code for a minister (one use, 7 days): ${inviteCode}`;

export const churchLines = ({
  id,
  name,
  timezone,
  active,
  departments,
}: ChurchListing): string[] => [
  `${id}  ${name}  ${timezone}${active ? '' : '  (inactive)'}`,
  ...departments.map((part) => `  ${part.id}  ${part.name}${part.archived ? '  (archived)' : ''}`),
];

/** Members choose their own names, and a control character could redraw the operator's terminal. */
export const printable = (line: string): string => line.replace(/\p{Cc}/gu, '\ufffd');

export const accountLines = ({ displayName, email, memberships }: AccountListing): string[] => [
  `${displayName}  ${email}`,
  ...memberships.map(
    ({ churchName, departmentName, role, status }) =>
      `  ${churchName}, ${departmentName}: ${role}${status === 'active' ? '' : ` (${status})`}`,
  ),
];

function dated(moment: string): string {
  const days = Math.trunc((Date.parse(moment) - Date.now()) / DAY);
  return `${moment} (${new Intl.RelativeTimeFormat('en', { numeric: 'auto' }).format(days, 'day')})`;
}

export const summaryLines = ({ counts, latestRecordAt }: BackupSummary): string[] => [
  `  Holds:          ${Object.entries(counts)
    .map(([kind, count]) => `${kind} ${count}`)
    .join(', ')}`,
  `  Latest record:  ${latestRecordAt === null ? 'none' : dated(latestRecordAt)}`,
];

export const undoneLines = (createdAt: string): string[] => [
  `Everything after ${dated(createdAt)} is undone.`,
  'Members removed since then can read again. Erased students and accounts are back.',
  'PINs, passwords and sign-ins that were replaced or ended since then work again.',
  'Ask each minister to check her members and students, and to issue a new PIN.',
];

export const demoLines = (url: string, dataDir: string): string[] => [
  `The Ministry Records demo is at ${url}`,
  '',
  `  Create an account and enter the PIN ${DEMO.pin},`,
  `  or sign in with the password ${DEMO.password} as:`,
  `    ${DEMO.accounts.teacher}  (teacher)`,
  `    ${DEMO.accounts.coTeacher}  (second teacher of the same class)`,
  `    ${DEMO.accounts.substitute}  (substitute)`,
  `    ${DEMO.accounts.minister}  (minister)`,
  `    ${DEMO.accounts.youth}  (minister of another department, PIN ${DEMO.youthPin})`,
  '',
  `Its data is kept in ${dataDir}`,
  'Set DATA_DIR to that folder to try the other commands on it. Ctrl+C stops the demo.',
];
