export const settings = {
  title: 'Settings',
  name: { title: 'Your name', label: 'Name', hint: 'Your department sees this name.' },
  language: 'Language',
  reminders: {
    title: 'Notifications',
    toggle: 'Sunday reminder',
    detail: 'At 13:00 on Sunday, if your class has unrecorded students',
    push: 'This app sends no push alerts, so your phone will not ring. Replies, briefings and reminders appear on Home whenever you open it. Push would need a version of the app with a push service, and notifications allowed in your phone’s settings.',
  },
  roles: { teacher: 'Teacher', minister: 'Minister' },
  departments: {
    title: 'Your departments',
    pending: 'Waiting for approval',
    archived: 'Archived',
    join: 'Join another department',
  },
  leave: {
    action: 'Leave this department',
    title: 'Leave {{name}}?',
    hint: 'You will no longer see its students. What you recorded stays with the department. To come back you need its PIN.',
    unsent: 'Changes still waiting on this phone are sent only if you come back.',
    confirm: 'Leave',
  },
};
