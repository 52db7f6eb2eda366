import type { EndpointName, ReplyOf } from '@ministry-records/core';
import * as accounts from '../services/accounts';
import * as briefingBox from '../services/briefing-box';
import * as briefings from '../services/briefings';
import * as changes from '../services/changes';
import * as churches from '../services/churches';
import * as classes from '../services/classes';
import * as codes from '../services/codes';
import * as credentials from '../services/credentials';
import * as departments from '../services/departments';
import * as enrolment from '../services/enrolment';
import * as joining from '../services/joining';
import * as memberships from '../services/memberships';
import * as notifications from '../services/notifications';
import * as pins from '../services/pins';
import * as records from '../services/records';
import type { Service, Streamed } from '../services/requests';
import * as rosters from '../services/rosters';
import * as signIns from '../services/sign-ins';
import * as students from '../services/students';
import { health } from '../services/upkeep';

type Handlers = { [Name in EndpointName]: Service<Name, Streamed<ReplyOf<Name>>> };

/** Each endpoint is answered by the service of its name. */
export const handlers: Handlers = {
  ...accounts,
  ...briefingBox,
  ...briefings,
  ...changes,
  ...churches,
  ...classes,
  ...codes,
  ...credentials,
  ...departments,
  ...enrolment,
  ...joining,
  ...memberships,

  ...notifications,
  ...pins,
  ...records,
  ...rosters,
  ...signIns,
  ...students,
  health,
};
