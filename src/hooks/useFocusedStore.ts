import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';

import type { ReadableStore } from '@/services/stores/storeContext';

/**
 * Selects a value from a store that changes with time. A covered screen is not notified, and reads
 * the store again when it regains focus. `selector` must return a stable value for a stable state.
 */
export function useFocusedStore<State, Selection>(
  store: ReadableStore<State>,
  selector: (state: State) => Selection,
): Selection {
  const navigation = useContext(NavigationContext);

  function subscribeWhileFocused(listener: () => void): () => void {
    if (!navigation) return store.subscribe(listener);
    const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
    const unsubscribeFromFocus = navigation.addListener('focus', listener);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  }

  return useSyncExternalStore(subscribeWhileFocused, () => selector(store.getState()));
}
