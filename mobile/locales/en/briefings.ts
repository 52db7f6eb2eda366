export const briefings = {
  priority: { label: 'Priority', normal: 'Normal', urgent: 'Urgent' },
  status: { open: 'Open', closed: 'Closed', unread: 'Unread' },
  sent: { briefing: 'Briefing sent', comment: 'Comment sent' },
  onlyMinister: 'You are the only minister here, so this will reach nobody else.',
  authorLeft: 'The writer has left the department, and will not see a reply.',
  drafts: {
    title: 'Drafts',
    unsent: 'Not sent',
    keptAfterFailure: 'Not sent. Its draft is on Home.',
  },
  compose: {
    title: 'Send briefing',
    noPush:
      'Even an urgent briefing waits until your minister opens the app. In an emergency, call.',
    body: 'What should your minister know?',
    audience: 'Only you and the department’s ministers can read it.',
    send: 'Send',
  },
  box: {
    title: 'Briefing box',
    empty: 'No briefings',
    teacherHint: 'To send one, open a student from your roster.',
    ministerHint: 'Briefings from your teachers appear here.',
    closedHint: 'Briefings that a minister has closed appear here.',
    unreadHint: 'You have read every briefing and reply.',
    unreadCount: '{{number}} unread',
    openCount_one: '{{count}} open briefing',
    openCount_other: '{{count}} open briefings',
  },
  thread: {
    title: 'Briefing',
    openStudent: 'Student’s records',
    noComments: 'No comments yet',
    comment: 'Comment',
    send: 'Send comment',
    close: 'Close briefing',
    reopen: 'Reopen briefing',
    closedHint: 'This briefing is closed. A new comment reopens it.',
  },
};

export const notifications = {
  title: 'Notifications',
  seeAll: 'All notifications',
  empty: 'No notifications',
  emptyHint: 'Replies, new briefings and reminders appear here.',
  moreUnread: 'More unread briefings',
  types: {
    reply: 'Reply about {{name}}',
    newBriefing: 'New briefing about {{name}}',
    reminder: '{{name}} has unrecorded students',
  },
};
