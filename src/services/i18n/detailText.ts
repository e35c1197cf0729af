import type { LocationSummary } from '@/services/verdict/locationSummary';

import type { Formatter } from './formatter';

interface DetailFigure {
  label: string;
  meaning?: string;
  value: string;
}

function formatElevation({ t }: Formatter, { location }: LocationSummary): DetailFigure[] {
  const { elevationM, elevationSource } = location;
  if (elevationSource === 'default') return [];
  const value = `${Math.round(elevationM)} m`;
  return [
    {
      label: t('detail.details.elevation'),
      meaning: t(`detail.details.elevationSource.${elevationSource}`),
      value: elevationSource === 'estimate' ? t('detail.details.about', { value }) : value,
    },
  ];
}

/** The obscuration, the magnitude and the elevation, as far as each is known. */
export function formatDetailFigures(format: Formatter, summary: LocationSummary): DetailFigure[] {
  const { t } = format;
  const { visible } = summary.circumstances;
  const coverage = visible && [
    {
      label: t('detail.details.obscuration'),
      meaning: t('detail.details.obscurationMeaning'),
      value: format.formatObscuration(visible.obscurationPercent),
    },
    {
      label: t('detail.details.magnitude'),
      meaning: t('detail.details.magnitudeMeaning'),
      value: format.formatNumber(visible.magnitude, 3),
    },
  ];
  return [...(coverage ?? []), ...formatElevation(format, summary)];
}
