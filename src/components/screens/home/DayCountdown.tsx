import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';

export function DayCountdown({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useFormatter();
  if (dayCount === 0) return <AppText variant="display">{t('home.today')}</AppText>;
  if (dayCount <= 1) {
    return (
      <AppText variant="display" style={{ fontSize: 32 }}>
        {t(dayCount === 1 ? 'home.tomorrow' : 'home.yesterday')}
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
