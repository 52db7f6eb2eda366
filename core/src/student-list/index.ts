export { readBirthYear } from './birth-year';
export { readStudentList, type ListOptions } from './read';
export type { ListedStudent, ListProblem, ListProblemCode, StudentList } from './types';
export { writeStudentList } from './write';
