import { sqlFunction } from '../sql-function';

export const countRecipients = sqlFunction('count_recipients', {
  department: 'uuid',
  author: 'uuid',
}).gives<number>();

export const needsReminder = sqlFunction('needs_reminder', {
  teacher: 'uuid',
  class: 'uuid',
  week: 'date',
}).gives<boolean>();
