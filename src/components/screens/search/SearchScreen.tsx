import { type ReactElement, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/components/navigation/screenProps';
import { ListCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useElementSize } from '@/hooks/useElementSize';
import { useSearch } from '@/hooks/useSearch';

import { SearchField } from './SearchField';
import { SearchMessage } from './SearchMessage';
import { SearchResultRow } from './SearchResultRow';

/** With less height above the keyboard, a drawing would push the message behind it. */
const MIN_HEIGHT_FOR_DRAWING = 500;

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { eclipseId, returnsToMap } = route.params;
  const [text, setText] = useState('');
  const { query, result, locations } = useSearch(text);
  const [freeSize, handleLayout] = useElementSize();
  const hasDrawing = freeSize === null || freeSize.height >= MIN_HEIGHT_FOR_DRAWING;
  const eclipse = eclipseId === undefined ? null : getEclipse(eclipseId);

  function openLocation(location: ObserverLocation): void {
    Keyboard.dismiss();
    if (returnsToMap) navigation.popTo('Map', { location, eclipseId });
    else navigation.navigate('PlaceDetail', { location, eclipseId });
  }

  function openMap(): void {
    Keyboard.dismiss();
    navigation.navigate('Map', { eclipseId });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View onLayout={handleLayout} style={styles.container}>
        <Screen header={<SearchField text={text} onTextChange={setText} />}>
          {locations.length > 0 ? (
            <ListCard>
              {/* Index keys let each keystroke update the rows in place instead of mounting new ones. */}
              {locations.map((location, index) => (
                <SearchResultRow
                  key={index}
                  location={location}
                  eclipse={eclipse}
                  onSelect={openLocation}
                />
              ))}
            </ListCard>
          ) : (
            <SearchMessage
              query={query}
              result={result}
              hasDrawing={hasDrawing}
              onPickOnMap={openMap}
            />
          )}
        </Screen>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
