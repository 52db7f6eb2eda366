// What core's index exports of this folder. Metro takes one of the two empty twins instead, so that
// the parser loads only with the screens that import '@ministry-records/core/student-list'.
export { readStudentList, writeStudentList } from './index';
