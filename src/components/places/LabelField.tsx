import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CONTROL_RADIUS } from '@/components/ui/metrics';
import { FONTS } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { MAX_LABEL_LENGTH, parseLabel } from '@/services/places/placeLabel';

interface LabelFieldProps {
  text: string;
  onTextChange(text: string): void;
  onSubmit(): void;
}

/** It sets no `maxLength`, which counts UTF-16 units and would cut a paste without notice. */
export function LabelField({ text, onTextChange, onSubmit }: LabelFieldProps): ReactElement {
  const { t } = useFormatter();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { length, error } = parseLabel(text);
  const validBorderColor = isFocused ? colors.accent : colors.track;

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="captionStrong" color="textSecondary">
          {t('places.sheet.name')}
        </AppText>
        <AppText variant="caption" color={error ? 'danger' : 'textSecondary'}>
          {t('places.sheet.length', { length, limit: MAX_LABEL_LENGTH })}
        </AppText>
      </View>
      <TextInput
        aria-label={t('places.sheet.name')}
        value={text}
        onChangeText={onTextChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.8}
        style={[
          styles.input,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
            color: colors.textPrimary,
          },
        ]}
      />
      {error && (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {t(`places.sheet.error.${error}`, { limit: MAX_LABEL_LENGTH })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    fontFamily: FONTS.medium,
    fontSize: 17,
  },
});
