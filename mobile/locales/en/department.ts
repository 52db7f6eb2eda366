export const department = {
  enrolled: 'Enrolled',
  rate: 'Attendance {{rate}} of {{recorded}} recorded',
  counts:
    '{{enrolled}} enrolled · {{present}} present · {{absent}} absent · {{unrecorded}} unrecorded · {{rate}}',
  copy: 'Copy attendance',
  copied: 'Copied. Paste it into a chat.',
  onlyThisPhone: 'These counts hold only what is on this phone, until you are connected.',
  noTeacher: 'No teacher',
  readOnly: 'Read only',
  empty: 'No classes yet',
  emptyHint: 'A minister adds classes in Admin.',
  notBegun: 'No class had begun by this Sunday',
  rateOf: '{{rate}} of {{recorded}} recorded',
  unfinished: 'Not all recorded: {{names}}',
  absentIn: 'Absent in {{className}}: {{names}}',
  period: {
    title: 'Copy a period',
    to: 'To which Sunday',
    sunday: 'Sunday',
    found:
      'Sundays with attendance: {{number}}. Each is one row, with the counts of the department and of each class.',
    copy: 'Copy the table',
    copied: 'Copied. Paste it into a spreadsheet.',
  },
};
