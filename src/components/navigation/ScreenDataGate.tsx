import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenDataLoaded } from '@/hooks/useIsScreenDataLoaded';

/** Holds back a screen that opens before the preloading has ended, as one from a link can. */
export function ScreenDataGate({ children }: { children: ReactNode }): ReactNode {
  return useIsScreenDataLoaded() ? children : <View style={styles.placeholder} />;
}

const styles = StyleSheet.create({ placeholder: { flex: 1 } });
