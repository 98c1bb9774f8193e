import type { ReactElement } from 'react';
import { Loading, Screen } from '../../components';

/** Stands in for a screen while its records are read from the phone. */
export function Reading({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
}
