import type { classEndpoints } from '@ministry-records/core';
import * as classes from '../../services/classes';
import * as students from '../../services/students';
import { type Handlers } from './handler';

export const classHandlers: Handlers<typeof classEndpoints> = {
  listClasses: async (context, { params }) => ({
    classes: await classes.listClasses(context, params.id),
  }),
  createClass: (context, { body }) => classes.createClass(context, body),
  updateClass: (context, { params, body }) => classes.updateClass(context, params.id, body),
  listStudents: (context, { params, query }) => students.listStudents(context, params.id, query),
  createStudent: (context, { body }) => students.createStudent(context, body),
  getStudent: (context, { params }) => students.getStudent(context, params.id),
  updateStudent: (context, { params, body }) => students.updateStudent(context, params.id, body),
};
