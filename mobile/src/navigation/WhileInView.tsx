import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../store/hooks';
import type { AppStore } from '../store/types';

type Focus = Pick<NavigationProp<ParamListBase>, 'isFocused' | 'addListener'>;

function quietWhenCovered(store: AppStore, screen: Focus): AppStore {
  return {
    ...store,
    subscribe(listener) {
      const stops = [
        store.subscribe(() => screen.isFocused() && listener()),
        screen.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** A covered screen stays mounted. It catches up with the store when it is uncovered, not on every tap. */
export function WhileInView({ screen, children }: { screen: Focus; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const [quietStore] = useState(() => quietWhenCovered(store, screen));
  return <Provider store={quietStore}>{children}</Provider>;
}
