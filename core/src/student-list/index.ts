export { readBirthYear } from './birth-year';
export { readStudentList, type ListOptions } from './read';
export * from './plan';
export { COLUMN_ROLES } from './types';
export type {
  ColumnRole,
  ListColumn,
  ListedStudent,
  ListProblem,
  ListProblemCode,
  StudentList,
} from './types';
export { writeStudentList } from './write';
