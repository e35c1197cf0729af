import type { HeadlineFigure, LocationSummary } from '@/services/verdict/locationSummary';

import type { Formatter } from './formatter';
import { formatLocationMismatch, formatVerdictExplanation } from './verdictText';

export interface Figure {
  value: string;
  caption: string;
}

/** The wording of a `LocationSummary`. Screens choose among these texts and compose none. */
export interface SummaryText {
  /** "Total", for a chip. */
  verdict: string;
  /** "5 min 46 s" with "of ring before sunset". */
  figure: Figure | null;
  /** The line under a chip: the main qualifier, else the duration or the obscuration. */
  note: string | null;
  /** The official verdict and the computation for the exact location, where they differ. */
  mismatch: { official: string; computed: string } | null;
  /** Why the verdict is `limit` or `none`, or `partial` under the central shadow. */
  explanation: string | null;
}

function formatFigure(format: Formatter, figure: HeadlineFigure): Figure {
  return figure.kind === 'duration'
    ? {
        value: format.formatDuration(figure.durationS),
        caption: format.t(`detail.duration.${figure.type}.${figure.extent}`),
      }
    : {
        value: format.formatPercent(figure.percent),
        caption: format.t(`detail.coverage.${figure.moment}`),
      };
}

function formatNote(format: Formatter, { circumstances, figure }: LocationSummary): string | null {
  if (circumstances.mismatch) return format.t(`common.mismatch.${circumstances.mismatch}`);
  if (!figure) return null;
  return figure.kind === 'duration'
    ? format.formatDuration(figure.durationS)
    : format.t('common.covered', { percent: format.formatPercent(figure.percent) });
}

export function formatLocationSummary(format: Formatter, summary: LocationSummary): SummaryText {
  const { t } = format;
  const { circumstances, figure, location } = summary;
  const verdict = t(`common.verdict.${summary.verdict}`);
  return {
    verdict,
    figure: figure && formatFigure(format, figure),
    note: formatNote(format, summary),
    mismatch: circumstances.mismatch && {
      official: t('detail.mismatch.official', { municipality: location.municipalityName, verdict }),
      computed: formatLocationMismatch(format, circumstances),
    },
    explanation: formatVerdictExplanation(format, circumstances),
  };
}
