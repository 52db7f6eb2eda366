export const members = {
  pin: {
    title: 'Department PIN and invitation',
    none: 'No PIN yet',
    issued: 'Issued {{date}}',
    guarded: 'New joins need your approval',
    guards: {
      wrongPins:
        'Many wrong PINs were tried in your church, so anyone who joins with this PIN waits for your approval. A new PIN ends that.',
      memberRemoved:
        'Someone removed or declined still knows this PIN, so anyone who joins with it waits for your approval. A new PIN ends that.',
      withoutLink:
        'Many wrong PINs were tried in your church, so anyone who joins without your link waits for your approval. With the link, teachers still join at once.',
    },
    explanation:
      'Teachers join with a link and a 4-digit PIN. The PIN is shown only when it is issued, with an invitation to send.',
    issue: 'Issue PIN',
    regenerate: 'Regenerate PIN',
    regenerateTitle: 'Replace the PIN?',
    regenerateHint: 'The old PIN stops working at once. Present members are not affected.',
    unconfirmed:
      'The server did not answer, so the PIN may have changed already. Issue it again before you tell anyone.',
    invite: 'Invite teachers',
    label: 'Department PIN',
    qr: 'QR code of the link for joining',
    qrHint: 'A phone’s camera opens sign-up. The PIN is still needed.',
    message:
      'You are invited to Ministry Records for {{church}} {{department}}.\n1. Open the link and create an account.\n{{link}}\n2. Enter the PIN {{pin}}.\n3. Choose your class.',
    copyLink: 'Copy the link',
    guardedWithoutLink: 'Joins without the link need your approval',
  },
  share: {
    shownOnce: 'Shown only now, so send it or note it.',
    invitation: 'Send the invitation',
    code: 'Send the code',
    copied: 'Copied. Paste it into your chat.',
    localLink:
      'This link opens only on this computer. To send one that works, open the app at the address that the teachers will use.',
  },
  resetCode: {
    title: 'Password reset code',
    question: 'Make a reset code for {{name}}?',
    allows:
      'Whoever has the code can set a new password and sign in as this teacher, which signs the account out everywhere else. It works once, within a day.',
    warning:
      'Make sure that it is really this teacher who asked, and never send the code to a group.',
    confirm: 'Make the code',
    label: 'Reset code',
    message:
      '{{name}}, set a new password for Ministry Records here, within a day.\n{{link}}\nEmail: {{email}}\nReset code: {{code}}',
  },
  ministerInvite: {
    title: 'Invite another minister',
    question: 'Make an invite for a minister of {{name}}?',
    allows:
      'Whoever uses it can do all that you can here: read every memo and briefing, erase students, and remove members, including you. One person can use it, within 7 days.',
    warning: 'Send it to that one person, never to a group.',
    confirm: 'Make the invite',
    label: 'Invite code',
    message:
      'You are invited to be a minister of {{church}} {{department}} in Ministry Records.\n1. Open the link, and sign in or create an account.\n{{link}}\n2. Enter {{code}} within 7 days.',
  },
  sameName: {
    title: 'This church already has {{name}}',
    hint: 'A second department of that name shares none of its students or records. To serve in the one that exists, ask its minister for an invite code.',
    confirm: 'Use this name anyway',
  },
  joins: {
    title_one: '{{count}} person joined',
    title_other: '{{count}} people joined',
    hasLeft: 'already gone',
    open: 'See members',
  },
  former: {
    hint: 'Those who left or were removed in the last 90 days.',
    empty: 'Nobody has left',
    left: 'Left {{date}}',
    removed: 'Removed {{date}}',
  },
  list: {
    title: 'Members',
    waiting_one: '{{count}} join awaits your approval',
    waiting_other: '{{count}} joins await your approval',
    present: 'Current',
    former: 'Former',
    substitute: 'Substitute in {{name}}',
    resetCode: 'Reset password',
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
