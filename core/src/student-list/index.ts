export { readBirthYear } from './birth-year';
export { readStudentList, type ListOptions } from './read';
export * from './plan';
export * from './types';
export { writeStudentList } from './write';
