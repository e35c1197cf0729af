import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls after the title. */
  children?: ReactNode;
}

export function BackButton({ hasBackground }: { hasBackground?: boolean }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      hasBackground={hasBackground}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 4,
    paddingEnd: 8,
    paddingVertical: 4,
  },
  titles: { flex: 1, paddingEnd: 8 },
});
