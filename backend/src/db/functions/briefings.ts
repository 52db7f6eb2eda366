import { sqlFunction } from '../sql-function';

export const countRecipients = sqlFunction('count_recipients', {
  department: 'uuid',
  author: 'uuid',
}).gives<number>();
