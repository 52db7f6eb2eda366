export const sync = {
  notSaved: {
    title: 'Not saved',
    banner_one: '{{count}} change not saved. Tap to see it.',
    banner_other: '{{count}} changes not saved. Tap to see them.',
    empty: 'Nothing is waiting here',
    emptiedMemo: '(memo emptied)',
    retry: 'Retry',
    edit: 'Edit',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardHint: 'It exists only on this phone, and cannot be brought back.',
    moved:
      'The student has been moved to {{className}}, so only its teachers can record that week.',
    refusedAgain: 'Still not saved. {{reason}}',
  },
};
