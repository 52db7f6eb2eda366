import { sqlFunction } from '../sql-function';

export const departmentHasRecords = sqlFunction('department_has_records', {
  department: 'uuid',
}).gives<boolean>();

export const usualFromWeek = sqlFunction('usual_from_week', { department: 'uuid' }).gives<string>();

export const departmentOfStudent = sqlFunction('department_of_student', {
  student: 'uuid',
}).gives<string | null>();

export const placeStudents = sqlFunction('place_students', { changes: 'json' }).gives<''>();

export const restoreRecordedWeeks = sqlFunction('restore_recorded_weeks', {
  restored: 'uuid[]',
}).gives<''>();
