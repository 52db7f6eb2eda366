import type * as en from '../en/sign-up';

export const signUp: typeof en.signUp = {};
