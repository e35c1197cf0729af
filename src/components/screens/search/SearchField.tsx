import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_RADIUS, SCREEN_MARGIN } from '@/components/ui/metrics';
import { BackButton } from '@/components/ui/ScreenHeader';
import { FONTS } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { SearchStore } from '@/services/stores/searchStore';

/** The field has no maxLength, which would cut a pasted link in the middle of a number. */
export function SearchField({ store }: { store: SearchStore }): ReactElement {
  const text = useStore(store, (state) => state.text);
  const setText = useStore(store, (state) => state.setText);
  const { t } = useFormatter();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.accent }]}>
        <Icon name="search" size={18} color="textSecondary" />
        <TextInput
          value={text}
          onChangeText={setText}
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType="search"
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={1.3}
          style={[styles.input, { color: colors.textPrimary }]}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            color="textSecondary"
            onPress={() => setText('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 4,
    paddingEnd: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: 48,
    marginHorizontal: 8,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
