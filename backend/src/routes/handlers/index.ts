import type { endpoints } from '@ministry-records/core';
import { briefingHandlers } from './briefings';
import { classHandlers } from './classes';
import { memberHandlers } from './members';
import { recordHandlers } from './records';
import type { Handlers } from './handler';

export const handlers: Handlers<typeof endpoints> = {
  ...memberHandlers,
  ...recordHandlers,
  ...briefingHandlers,
  ...classHandlers,
};
