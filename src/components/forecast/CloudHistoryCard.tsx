import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import { formatHistoryHeadline, formatHistoryPeriod } from '@/services/forecast/forecastLabels';
import type { HistorySummary } from '@/services/forecast/historySummary';

import { CloudHistoryGrid } from './CloudHistoryGrid';

interface CloudHistoryCardProps {
  history: HistorySummary;
  utcOffsetMinutes: number;
}

export function CloudHistoryCard({
  history,
  utcOffsetMinutes,
}: CloudHistoryCardProps): ReactElement {
  const format = useFormatter();
  return (
    <Card isPadded>
      <View>
        <AppText variant="title" role="heading">
          {formatHistoryHeadline(format, history)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatHistoryPeriod(format, history, utcOffsetMinutes)}
        </AppText>
      </View>
      <CloudHistoryGrid history={history} />
      <AppText variant="caption" color="textSecondary">
        {format.t('forecast.history.limitation')}
      </AppText>
    </Card>
  );
}
