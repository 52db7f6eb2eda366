export const members = {
  pin: {
    title: 'Department PIN',
    none: 'No PIN yet',
    issued: 'Issued {{date}}',
    guarded: 'New joins need your approval',
    guards: {
      wrongPins:
        'Many wrong PINs were tried in your church, so anyone who joins with this PIN waits for your approval. A new PIN ends that.',
      memberRemoved:
        'A removed member still knows this PIN, so anyone who joins with it waits for your approval. A new PIN ends that.',
    },
    explanation: 'Teachers join with these 4 digits. A PIN is shown only once, when it is issued.',
    issue: 'Issue PIN',
    regenerate: 'Regenerate PIN',
    regenerateTitle: 'Replace the PIN?',
    regenerateHint: 'The old PIN stops working at once. Present members are not affected.',
    fresh: 'New PIN',
    shownOnce: 'Write it down or pass it on now. It will not be shown again.',
  },
  list: {
    title: 'Members',
    waiting_one: '{{count}} join awaits your approval',
    waiting_other: '{{count}} joins await your approval',
    you: '{{name}} (you)',
    joined: 'Joined {{date}}',
    asked: 'Asked to join {{date}}',
    empty: 'No members yet',
    approve: 'Approve',
    approved: 'Approved',
    decline: 'Decline',
    declineTitle: 'Decline {{name}}?',
    declineHint: 'They will not see anything of the department.',
    remove: 'Remove',
    removeTitle: 'Remove {{name}}?',
    removeHint:
      'They lose access at once, and what they recorded stays. Until you regenerate the PIN, new joins need your approval.',
  },
};
