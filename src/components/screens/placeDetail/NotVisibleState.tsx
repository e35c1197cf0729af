import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eclipse } from '../../../db/eclipses';
import type { ObserverLocation } from '../../../db/observerLocation';
import { useFormatter } from '../../../hooks/useFormatter';
import { getCircumstances } from '../../../services/verdict/circumstances';
import { findNotableEclipse } from '../../../services/verdict/eclipseSchedule';
import { EmptyState } from '../../ui/EmptyState';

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
  const { t } = useTranslation();
  const format = useFormatter();
  const isOutsideShadow = getCircumstances(eclipse, location).geometricType === 'none';
  const nextEclipse = findNotableEclipse(location, nowMs);
  return (
    <EmptyState
      icon={isOutsideShadow ? 'sunny-outline' : 'moon-outline'}
      title={t('common.verdict.none')}
      message={t(
        isOutsideShadow ? 'detail.notVisible.outsideShadow' : 'detail.notVisible.belowHorizon',
      )}
      action={
        nextEclipse
          ? {
              label: t('detail.notVisible.next', {
                date: format.formatEclipseDate(nextEclipse.id),
              }),
              onPress: () => onEclipseChange(nextEclipse),
            }
          : undefined
      }
    />
  );
}
