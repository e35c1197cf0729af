import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import type { ObserverLocation } from '@/db/observerLocation';
import { useSearchStore } from '@/hooks/useSearchStore';
import type { ScreenProps } from '@/services/navigation/routes';

import { EclipseFilter } from './EclipseFilter';
import { SearchField } from './SearchField';
import { SearchMessage } from './SearchMessage';
import { SearchResultList } from './SearchResultList';
import { SearchScrollView } from './SearchScrollView';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { eclipseId: initialEclipseId, returnsToMap = false } = route.params;
  const store = useSearchStore(initialEclipseId);
  const eclipse = useStore(store, (state) => state.eclipse);
  const onClearFilter = useStore(store, (state) =>
    state.eclipse === state.filterEclipse ? state.clearFilter : null,
  );
  const hasRows = useStore(store, (state) => state.rows.length > 0);
  const eclipseId = eclipse?.id;

  function openLocation(location: ObserverLocation): void {
    Keyboard.dismiss();
    if (returnsToMap)
      navigation.popTo('Map', { location, eclipseId: eclipseId ?? initialEclipseId });
    else navigation.navigate('PlaceDetail', { location, eclipseId });
  }

  function openMap(): void {
    Keyboard.dismiss();
    if (returnsToMap) navigation.goBack();
    else navigation.navigate('Map', { eclipseId });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<SearchField store={store} />} isScrollable={false}>
        {eclipse && <EclipseFilter eclipse={eclipse} onClear={onClearFilter} />}
        <SearchScrollView store={store}>
          {hasRows ? (
            <SearchResultList store={store} onSelect={openLocation} />
          ) : (
            <SearchMessage store={store} onPickOnMap={openMap} />
          )}
        </SearchScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
