import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { BackButton } from '@/components/ui/ScreenHeader';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';

interface MapTopBarProps {
  eclipse: Eclipse;
  pin: ObserverLocation | null;
  onEclipseChange(eclipse: Eclipse): void;
  onSearch(): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function MapTopBar(props: MapTopBarProps): ReactElement {
  const { eclipse, pin, onEclipseChange, onSearch, onLayout } = props;
  const { t } = useFormatter();
  return (
    <View onLayout={onLayout} style={styles.bar}>
      <BackButton hasBackground />
      <EclipseSwitcher
        showsType
        eclipse={eclipse}
        location={pin}
        onEclipseChange={onEclipseChange}
      />
      <IconButton icon="search" label={t('map.search')} hasBackground onPress={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingTop: 8,
    pointerEvents: 'box-none',
  },
});
