export const briefings = {
  priority: { label: 'Priority', normal: 'Normal', urgent: 'Urgent' },
  status: { open: 'Open', closed: 'Closed' },
  compose: {
    title: 'Send briefing',
    noPush:
      'Even an urgent briefing waits until your minister opens the app. In an emergency, call.',
    body: 'What should your minister know?',
    audience: 'Only you and the department’s ministers can read it.',
    send: 'Send',
    sent: 'Briefing sent',
  },
  box: {
    title: 'Briefing box',
    empty: 'No briefings',
    teacherHint: 'To send one, open a student from your roster.',
    ministerHint: 'Briefings from your teachers appear here.',
    closedHint: 'Briefings that a minister has closed appear here.',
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
  replyCard: 'Reply about {{name}}',
  moreReplies: 'More replies in the briefing box',
  types: {
    reply: 'New comment about {{name}}',
    newBriefing: 'New briefing about {{name}}',
    reminder: '{{name}} has unrecorded students',
  },
};
