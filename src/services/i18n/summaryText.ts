import {
  type HeadlineFigure,
  isViewObstructed,
  type LocationSummary,
} from '@/services/verdict/locationSummary';
import { getCentralContactName } from '@/services/verdict/verdictRules';

import type { Formatter } from './formatter';
import { formatEventTitle, preventLineBreaks } from './labels';
import { formatLocationMismatch, formatVerdictExplanation } from './verdictText';
import { formatViewWarning, type ViewWarning } from './viewText';

export interface Figure {
  value: string;
  caption: string;
}

/** The wording of a `LocationSummary`. Screens choose among these texts and compose none. */
export interface SummaryText {
  /** For a chip: "Total", or "Total (official)" where the computation differs. */
  verdict: string;
  /** One answer: "Total · 4 min 24 s", "Annular, but behind hills". */
  headline: string;
  /** "5 min 46 s" with "of ring before sunset". Null where a number would mislead. */
  figure: Figure | null;
  /** The line under a chip: the main qualifier, else the duration or the obscuration. */
  note: string | null;
  /** When the central phase begins, else the eclipse. */
  start: { caption: string; time: string } | null;
  /** The official verdict and the computation for the exact location, where they differ. */
  mismatch: { official: string; computed: string; advice: string } | null;
  /** Why the verdict is `limit` or `none`, or what the horizon does to the central phase. */
  explanation: string | null;
  view: ViewWarning | null;
  /** The mismatch, the explanation and the view as sentences, for a message or an alert. */
  qualifiers: string[];
}

function formatFigure(
  format: Formatter,
  { figure, view, verdict }: LocationSummary,
): Figure | null {
  if (verdict === 'limit') return null;
  if (figure?.kind === 'duration') {
    return {
      value: format.formatDuration(figure.durationS),
      caption: isViewObstructed(view)
        ? format.t('summary.view.withoutHills')
        : format.t(`summary.duration.${figure.type}.${figure.extent}`),
    };
  }
  if (figure?.kind !== 'obscuration') return null;
  return {
    value: format.formatObscuration(figure.percent),
    caption: format.t(`summary.coverage.${figure.moment}`),
  };
}

function formatFigureNote(format: Formatter, figure: HeadlineFigure): string {
  switch (figure.kind) {
    case 'duration':
      return preventLineBreaks(format.formatDuration(figure.durationS));
    case 'clippedPhase':
      return format.t(`summary.clippedPhaseNote.${figure.extent}`);
    case 'obscuration':
      return format.t('summary.covered', { percent: format.formatObscuration(figure.percent) });
  }
}

/** `SummaryText.note` alone, for a list row. */
export function formatVerdictNote(format: Formatter, summary: LocationSummary): string | null {
  const { circumstances, figure, view } = summary;
  if (circumstances.mismatch) {
    const note = format.t(`summary.mismatchNote.${circumstances.mismatch}`);
    return view === null || view === 'clear'
      ? note
      : `${note} · ${format.t(`summary.view.label.${view}`)}`;
  }
  if (isViewObstructed(view)) return format.t(`summary.view.label.${view}`);
  if (!figure) return null;
  const note = formatFigureNote(format, figure);
  return view === 'lowSun' && figure.kind !== 'clippedPhase'
    ? format.t('summary.view.lowSunNote', { note })
    : note;
}

function formatHeadline(format: Formatter, summary: LocationSummary, verdict: string): string {
  const { circumstances, figure, view } = summary;
  if (circumstances.mismatch) {
    return format.t(`summary.mismatchHeadline.${circumstances.mismatch}`, { verdict });
  }
  if (summary.verdict === 'limit' || !figure) return verdict;
  if (isViewObstructed(view)) {
    return format.t(`summary.view.headline.${view}`, { verdict });
  }
  return `${verdict} · ${formatFigureNote(format, figure)}`;
}

function formatStart(format: Formatter, { circumstances }: LocationSummary): SummaryText['start'] {
  const { centralPhase, visible, utcOffsetMinutes } = circumstances;
  if (!visible) return null;
  const caption = centralPhase
    ? format.t(`common.event.${getCentralContactName('c2', centralPhase)}`)
    : formatEventTitle(format, visible.events[0], circumstances);
  const { startMs } = centralPhase ?? visible.interval;
  return { caption, time: format.formatTime(startMs, utcOffsetMinutes) };
}

function formatMismatch(format: Formatter, summary: LocationSummary): SummaryText['mismatch'] {
  const { circumstances, location } = summary;
  if (!circumstances.mismatch) return null;
  return {
    official: format.t('summary.mismatch.official', {
      municipality: location.municipalityName,
      verdict: format.t(`common.verdict.${summary.verdict}`),
    }),
    computed: formatLocationMismatch(format, circumstances),
    advice: format.t('summary.mismatch.advice'),
  };
}

/** `SummaryText.verdict` alone, for a list row. */
export function formatVerdictLabel({ t }: Formatter, summary: LocationSummary): string {
  const verdict = t(`common.verdict.${summary.verdict}`);
  return summary.circumstances.mismatch ? t('summary.official', { verdict }) : verdict;
}

export function formatLocationSummary(format: Formatter, summary: LocationSummary): SummaryText {
  const verdict = formatVerdictLabel(format, summary);
  const mismatch = formatMismatch(format, summary);
  const explanation = formatVerdictExplanation(format, summary);
  const view = formatViewWarning(format, summary);
  return {
    verdict,
    note: formatVerdictNote(format, summary),
    headline: formatHeadline(format, summary, verdict),
    figure: formatFigure(format, summary),
    start: formatStart(format, summary),
    mismatch,
    explanation,
    view,
    qualifiers: [
      mismatch && `${mismatch.official}. ${mismatch.computed}. ${mismatch.advice}`,
      explanation,
      view && `${view.title}. ${view.message}`,
    ].filter((sentence) => sentence !== null),
  };
}
