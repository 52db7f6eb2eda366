import type * as en from '../en/admin';

export const admin: typeof en.admin = {};
