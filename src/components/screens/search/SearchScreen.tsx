import type { ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import type { ScreenProps } from '@/components/navigation/screenProps';
import { Screen } from '@/components/ui/Screen';
import type { ObserverLocation } from '@/db/observerLocation';
import { useSearch } from '@/hooks/useSearch';

import { EclipseFilter } from './EclipseFilter';
import { SearchField } from './SearchField';
import { SearchMessage } from './SearchMessage';
import { SearchResultList } from './SearchResultList';
import { SearchScrollView } from './SearchScrollView';

/** With room for fewer rows above the keyboard, a drawing would push the message behind it. */
const MIN_ROW_COUNT_FOR_DRAWING = 7;

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { eclipseId: initialEclipseId, returnsToMap = false } = route.params;
  const search = useSearch(initialEclipseId);
  const { text, result, rows, eclipse, filterEclipse } = search;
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
      <Screen
        header={<SearchField text={text} onTextChange={search.setText} />}
        isScrollable={false}
      >
        {eclipse && (
          <EclipseFilter
            eclipse={eclipse}
            onClear={eclipse === filterEclipse ? search.clearFilter : null}
          />
        )}
        <SearchScrollView
          isScrolled={search.isScrolled}
          onScroll={search.showAllRows}
          onRowCountChange={search.setVisibleRowCount}
        >
          {rows.length > 0 ? (
            <SearchResultList
              rows={rows}
              isViewport={result.kind === 'coordinates' && result.isViewport}
              onSelect={openLocation}
            />
          ) : (
            <SearchMessage
              query={text.trim()}
              result={result}
              hasDrawing={search.visibleRowCount >= MIN_ROW_COUNT_FOR_DRAWING}
              onPickOnMap={openMap}
            />
          )}
        </SearchScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
