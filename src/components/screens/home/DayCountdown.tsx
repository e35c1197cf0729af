import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';

export function DayCountdown({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  if (dayCount === 0) return <AppText variant="display">{t('home.today')}</AppText>;
  if (dayCount === 1) {
    return (
      <AppText variant="display" style={{ fontSize: 32 }}>
        {t('home.tomorrow')}
      </AppText>
    );
  }
  return (
    <View accessible>
      <AppText variant="hero" style={dayCount > 999 && { fontSize: 64 }}>
        {dayCount}
      </AppText>
      <AppText color="textSecondary">{t('home.daysToGo')}</AppText>
    </View>
  );
}
