import { classErrors } from './classes';
import { generalErrors } from './general';
import { memberErrors } from './members';
import { recordErrors } from './records';

/** Every error that the API gives, with its status and usual message. The app translates by code. */
export const ERRORS = { ...generalErrors, ...memberErrors, ...recordErrors, ...classErrors };

export type ErrorCode = keyof typeof ERRORS;
