export const paste = {
  open: 'Paste a list',
  summary: 'Paste a list, with its classes',
  label: 'List',
  hint: 'From a spreadsheet, a table or a chat message. A first line such as “Name, Class, Birth year” says what each column is. You see the result before anything is saved.',
  paste: 'Paste',
  nothingToPaste: 'Copy a list first, or paste it into the box',
  chooseClass: 'Class, where the list gives none',
  classless: 'No class chosen yet',
  newClass: '{{name}} · new class',
  alreadyThere: 'Already in this class',
  namesake: 'Same name as a student in {{className}}',
  archivedNamesake: 'Same name as an archived student of {{className}}',
  namesakeInList: 'This name is in the list more than once',
  namesakes_one:
    '{{count}} ticked student has a name that the department already has. If it is the same child, untick the row, and move or restore the student instead.',
  namesakes_other:
    '{{count}} ticked students have names that the department already has. Untick any who are the same child, and move or restore them instead.',
  leftOutColumns: 'Columns left out: {{names}}',
  leftOutLines: 'Lines left out: {{lines}}',
  twinClass: 'Two classes are named {{name}}. Rename one of them first.',
  classFull: 'A class holds at most {{limit}} students, and {{name}} would have more.',
  submit_one: 'Add {{count}} student',
  submit_other: 'Add {{count}} students',
  done_one: 'Added {{count}} student',
  done_other: 'Added {{count}} students',
  problems: {
    birth_year_unclear:
      'Line {{lines}}: the birthday gives no sure year, so the year is left empty.',
    class_too_long:
      'Line {{lines}}: the class name is over {{limit}} characters, so it is left out.',
    note_too_long: 'Line {{lines}}: the note is over {{limit}} characters, so it is left out.',
    columns_unclear:
      'Line {{lines}}: read as one student with a note. If that is wrong, add a header such as “Name, Class”.',
    quote_unmatched:
      'Line {{lines}}: a quotation mark is not closed. Please check the students below.',
    name_missing: 'Line {{lines}}: there is no name, so it is left out.',
    name_too_long: 'Line {{lines}}: the name is over {{limit}} characters, so it is left out.',
    too_many_students:
      'A list holds at most {{limit}} students. Paste those from line {{lines}} on separately.',
    text_too_long: 'That is too long. Paste at most {{limit}} students at a time.',
  },
};
