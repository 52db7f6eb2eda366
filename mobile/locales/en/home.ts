export const home = {
  weekOf: 'Week of Sunday, {{date}}',
  recorded: 'Recorded this week',
  continue: 'Continue recording',
  lastSunday: 'Last Sunday, {{date}}',
  lastSundayDetail: '{{recorded}}/{{total}} recorded · add memos',
  classes: 'Classes',
  noClass: 'You have no class yet',
  noClassHint: 'Ask your minister to assign you one. Meanwhile you can see every class.',
  seeClasses: 'See the department',
};
