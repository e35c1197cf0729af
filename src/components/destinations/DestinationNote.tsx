import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';

interface DestinationNoteProps {
  text: string;
  linkLabel: string;
  onPress(): void;
}

/** A caption that ends with a link. All of it is pressable. */
export function DestinationNote({ text, linkLabel, onPress }: DestinationNoteProps): ReactElement {
  return (
    <Touchable style={styles.note} onPress={onPress}>
      <AppText variant="caption" color="textSecondary">
        {text}{' '}
        <AppText variant="captionStrong" color="accent">
          {linkLabel}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
