import type { classEndpoints } from '@ministry-records/core';
import * as classes from '../../services/classes';
import * as enrolment from '../../services/enrolment';
import * as students from '../../services/students';
import { empty, type Handlers } from './handler';

export const classHandlers: Handlers<typeof classEndpoints> = {
  listClasses: async (context, { params }) => ({
    classes: await classes.listClasses(context, params.id),
  }),
  createClass: (context, { body }) => classes.createClass(context, body),
  updateClass: (context, { params, body }) => classes.updateClass(context, params.id, body),
  listStudents: (context, { params, query }) => students.listStudents(context, params.id, query),
  countMarks: (context, { params, query }) => students.countMarks(context, params.id, query.from),
  createStudent: (context, { body }) => enrolment.createStudent(context, body),
  createStudents: async (context, { body }) => ({
    students: await enrolment.createStudents(context, body),
  }),
  moveStudents: async (context, { body }) => ({
    students: await students.moveStudents(context, body),
  }),
  findStudents: (context, { params, query }) => students.findStudents(context, params.id, query),
  eraseStudent: (context, { params }) => students.eraseStudent(context, params.id).then(empty),
  getStudent: (context, { params }) => students.getStudent(context, params.id),
  updateStudent: (context, { params, body }) => students.updateStudent(context, params.id, body),
};
