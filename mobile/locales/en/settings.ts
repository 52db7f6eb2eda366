export const settings = {
  title: 'Settings',
  name: { title: 'Your name', label: 'Name', hint: 'Your department sees this name.' },
  class: {
    title: 'My class',
    hint: 'You can change your class yourself until you write your first record. After that your minister does it.',
    action: 'Change class',
  },
  account: 'Account',
  email: {
    title: 'Change email',
    hint: 'You sign in with it. No mail is ever sent.',
    taken: 'Another account has this email.',
    changed: 'Email changed',
  },
  password: {
    title: 'Change password',
    forgot: 'Forgotten it? Get a reset code, sign out, and tap “Forgot password?”.',
    wrong: 'That is not your current password.',
    hint: 'Your other phones and browsers will be signed out.',
    changed: 'Password changed',
  },
  erase: {
    title: 'Erase my account',
    goes: 'Your name, email and password are erased for good, and you leave every department.',
    stays:
      'The attendance, memos and briefings that you wrote stay with the department, without your name.',
    backups: 'The server’s backups hold your name and email until they age out.',
    question: 'Erase your account for good?',
    confirm: 'Erase for good',
    done: 'Your account has been erased',
  },
  unsentLost_one: '{{count}} change or draft on this phone has not been sent, and will be lost.',
  unsentLost_other:
    '{{count}} changes or drafts on this phone have not been sent, and will be lost.',
  language: 'Language',
  reminders: {
    title: 'Notifications',
    toggle: 'Sunday reminder',
    detail: 'At 13:00 on Sunday, if your class has unrecorded students',
    push: 'Your phone will not ring: this app sends no push alerts, and no phone setting turns them on. Replies, briefings and reminders appear on Home when you open it.',
  },
  roles: { teacher: 'Teacher', minister: 'Minister' },
  departments: {
    title: 'Your departments',
    pending: 'Waiting for approval',
    archived: 'Archived',
    join: 'Join another department',
    switched: 'Now showing {{name}}',
  },
  leave: {
    action: 'Leave this department',
    title: 'Leave {{name}}?',
    hint: 'Its records and your briefing drafts are wiped from this phone. What you recorded stays with the department. To come back you need its PIN, and a minister’s approval if you have written anything.',
    confirm: 'Leave',
    closed: 'Leave {{name}}, which is closed',
  },
};
