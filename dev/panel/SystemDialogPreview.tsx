import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { SystemDialogStore } from '../standIns/systemDialogs';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';

/** Shows what the app passed to the share sheet, the calendar or a maps app. */
export function SystemDialogPreview({ store }: { store: SystemDialogStore }): ReactElement | null {
  const dialog = useStore(store);
  if (!dialog) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet title={`${dialog.title} (simulated)`} onClose={() => store.setState(null, true)}>
        <AppText selectable>{dialog.text}</AppText>
      </Sheet>
    </SafeAreaProvider>
  );
}
