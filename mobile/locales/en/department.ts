export const department = {
  overview: {
    noTeacher: 'No teacher yet',
    summary: 'Attendance {{rate}} · {{unrecorded}} unrecorded',
    readOnly: 'Read only',
    empty: 'No classes yet',
    emptyHint: 'A minister adds classes in Admin.',
  },
};
