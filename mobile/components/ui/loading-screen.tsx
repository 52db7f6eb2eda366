import type { ReactElement } from 'react';
import { LoadState, type Loadable } from './load-state';
import { Screen, ScrollBody } from './screen';

/** Stands in for a screen whose subject has not come. */
export function LoadingScreen({ title, query }: { title: string; query: Loadable }): ReactElement {
  return (
    <Screen title={title}>
      <ScrollBody>
        <LoadState query={query} />
      </ScrollBody>
    </Screen>
  );
}
