import type { FIELD_PROBLEMS } from '@ministry-records/core';

export const common = {
  appName: 'Ministry Records',
  back: 'Back',
  cancel: 'Cancel',
  gotIt: 'OK',
  retry: 'Try again',
  save: 'Save',
  saved: 'Saved',
  loading: 'Loading',
  showMore: 'Show more',
  unread: 'Unread',
  formerMember: 'Former member',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  overLimit: '{{excess}} over the limit',
  offlineBanner: 'Offline – changes will sync',
  offlineHint: 'This will load when the server can be reached.',
  restOffline: 'Needs connection for the rest. This is what is on this phone.',
  noAccessHint:
    'It has been erased, or it is not yours to see. Records are for their own department, and a briefing is for its writer and the ministers.',
  pageMissing: 'This page does not exist',
  goHome: 'Go to Home',
  crashed: 'Something went wrong',
  crashedHint: 'What you wrote is still on this phone.',
  tabs: { home: 'Home', department: 'Department', briefings: 'Briefings', settings: 'Settings' },
  dates: { day: 'MMM d', dayWithYear: 'MMM d, yyyy' },
  signOut: {
    action: 'Sign out',
    unsent_one: '{{count}} change has not been sent',
    unsent_other: '{{count}} changes have not been sent',
    unsentHint:
      'If you keep them, they wait on this phone until you sign in again. Attendance and memos are then sent by themselves.',
    keep: 'Keep them and sign out',
    discard: 'Discard them and sign out',
  },
};

export const problems = {
  required: 'Please fill this in',
  tooLong: 'This is too long',
  unstorable: 'This holds a character that cannot be saved',
  email: 'Enter an email address, like name@example.org',
  passwordLength: 'Use 8 to 128 characters',
  pin: 'A PIN has 4 digits',
  code: 'A code has 8 letters and digits',
  year: 'Enter a year, like 2018',
  weekKey: 'Choose a Sunday',
  emailDomain: 'Check the part after @. It should look like naver.com',
} satisfies Record<keyof typeof FIELD_PROBLEMS, string>;
export const forms = {
  leaveTitle: 'Leave without saving?',
  leaveHint: 'What you entered here will be lost.',
  leave: 'Discard and leave',
  unsentTitle: 'This has not been sent',
  unsentHint: 'A draft waits here until you come back and send it.',
  keepDraft: 'Keep the draft',
  notQueued: 'Needs connection. This is not sent by itself, so try again once connected.',
  unconfirmed: 'Not sent. Please try again; it will not be doubled.',
  earlierArrived:
    'Your earlier try arrived after all, without these edits. Try again only if you want this one as well.',
};
