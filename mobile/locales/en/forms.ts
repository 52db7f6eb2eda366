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
