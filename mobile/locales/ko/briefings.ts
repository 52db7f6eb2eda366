import type * as en from '../en/briefings';

export const briefings: typeof en.briefings = {};
