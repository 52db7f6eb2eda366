import type * as en from '../en/settings';

export const settings: typeof en.settings = {};
