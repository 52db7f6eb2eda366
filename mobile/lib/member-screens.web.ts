import type { ComponentType } from 'react';

/** Gives the screen in a file, named from app/(member), such as './class/[id].tsx'. */
export type Screens = (file: string) => { default: ComponentType };

let loading: Promise<Screens> | undefined;
let loaded: Screens | undefined;

export const loadedMemberScreens = (): Screens | undefined => loaded;

/** The screens behind sign-up are a second script, so that Welcome need not wait for them. */
export function loadMemberScreens(): Promise<Screens> {
  loading ??= import('./member-screen-files').then(
    ({ screens }) => (loaded = screens),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
