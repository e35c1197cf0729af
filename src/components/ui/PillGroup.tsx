import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from './Pill';

/** More options form two columns, so that none is left alone on a row. */
const MAX_OPTIONS_PER_ROW = 3;

interface PillGroupProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onValueChange(value: Value): void;
}

/** A single choice among a few options. The pills share the width and wrap when they must. */
export function PillGroup<Value extends string>({
  options,
  value,
  onValueChange,
}: PillGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      {options.map((option) => (
        <Pill
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onValueChange(option.value)}
          style={[styles.option, options.length > MAX_OPTIONS_PER_ROW && styles.halfRow]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1, paddingHorizontal: 10 },
  halfRow: { flexBasis: '45%' },
});
