import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocalEclipseDate } from '@/services/i18n/labels';
import { getCircumstances } from '@/services/verdict/circumstances';
import { findNotableEclipse } from '@/services/verdict/eclipseSchedule';

interface NotVisibleStateProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  nowMs: number;
  onEclipseChange(eclipse: Eclipse): void;
}

export function NotVisibleState({
  eclipse,
  location,
  nowMs,
  onEclipseChange,
}: NotVisibleStateProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const isOutsideShadow = getCircumstances(eclipse, location).geometricType === 'none';
  const nextEclipse = findNotableEclipse(location, nowMs);
  return (
    <EmptyState
      icon={isOutsideShadow ? 'sunny-outline' : 'moon-outline'}
      title={t('common.verdict.none')}
      message={t(
        isOutsideShadow ? 'summary.notVisible.outsideShadow' : 'summary.notVisible.belowHorizon',
      )}
      action={
        nextEclipse
          ? {
              label: t('detail.nextEclipse', {
                date: formatLocalEclipseDate(format, nextEclipse, location),
              }),
              onPress: () => onEclipseChange(nextEclipse),
            }
          : undefined
      }
    />
  );
}
