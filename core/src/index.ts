export * from './attendance';
export * from './care';
export * from './errors';
export * from './http';
export * from './limits';
export * from './name-key';
export * from './student-list/in-core';
export * from './text';
export * from './weeks';

// These files build schemas. The web app runs one on first use only if its values are named here.
export type * from './api/accounts';
export type * from './api/briefings';
export type * from './api/changes';
export type * from './api/classes';
export type * from './api/departments';
export type * from './api/endpoint';
export type * from './api/endpoints';
export type * from './api/joining';
export type * from './api/record-state';
export type * from './api/records';
export type * from './api/students';
export type * from './fields';
export { ACCOUNT_LIMITS, accountEndpoints, LOCALES } from './api/accounts';
export { briefingEndpoints } from './api/briefings';
export { changeEndpoints, TOPICS } from './api/changes';
export { classEndpoints } from './api/classes';
export { departmentEndpoints, DEPARTURES, MEMBER_LIMITS } from './api/departments';
export { errorBody } from './api/endpoint';
export { endpoints, fillPath } from './api/endpoints';
export { joiningEndpoints, LOSS_REASONS } from './api/joining';
export { BLANK_RECORD, isBlank, recordIdOf, recordState, timelineEntry } from './api/record-state';
export { batchedWrite, recordEndpoints } from './api/records';
export {
  birthYearField,
  briefingField,
  codeField,
  commentField,
  deviceIdField,
  emailField,
  FIELD_PROBLEMS,
  guardianNoteField,
  idField,
  knownPasswordField,
  memoField,
  nameField,
  newPasswordField,
  pinField,
  weekKeyField,
} from './fields';
