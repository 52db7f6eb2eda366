export const department = {
  enrolled: 'Enrolled',
  rate: 'Attendance {{rate}}',
  counts:
    '{{enrolled}} enrolled · {{present}} present · {{absent}} absent · {{unrecorded}} unrecorded · {{rate}}',
  copy: 'Copy attendance',
  copied: 'Copied. Paste it into a chat.',
  notCopied: 'Could not copy. Please try again.',
  onlyThisPhone: 'These counts hold only what is on this phone, until you are connected.',
  noTeacher: 'No teacher',
  readOnly: 'Read only',
  empty: 'No classes yet',
  emptyHint: 'A minister adds classes in Admin.',
  notBegun: 'No class had begun by this Sunday',
};
