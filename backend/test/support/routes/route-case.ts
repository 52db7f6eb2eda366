import type { EndpointName, RequestOf } from '@ministry-records/core';
import type { Person } from '../people';
import { THIS_WEEK } from '../server';

export const MINISTER = ['minister'];
export const AUTHOR_AND_MINISTER = ["the class's teacher", ...MINISTER];
export const RECORDERS = ['substitute', ...AUTHOR_AND_MINISTER];
export const MEMBERS = ["another class's teacher", ...RECORDERS];
export const OUTSIDERS = [
  'no membership',
  'pending',
  'removed',
  'another church',
  "another department's minister",
];
export const SIGNED_IN = [...OUTSIDERS, ...MEMBERS];
export const ANYONE = ['signed out', ...SIGNED_IN];

interface RouteCase<Name extends EndpointName> {
  allowed: string[];
  /** Right in all but perhaps who sends it. */
  request: (caller: Person) => RequestOf<Name> | Promise<RequestOf<Name>>;
  /** It changes who the callers are, or the PIN, so it gets a department of its own. */
  disturbs?: true;
}

export type RouteCases<Table> = { [Name in keyof Table & EndpointName]: RouteCase<Name> };

export const at = (id: string) => ({ params: { id } });
export const inWeek = (id: string) => ({ params: { id, weekKey: THIS_WEEK } });
export const page = { limit: 5, cursor: '' };
