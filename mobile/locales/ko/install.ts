import type * as en from '../en/install';

export const install: typeof en.install = {};
