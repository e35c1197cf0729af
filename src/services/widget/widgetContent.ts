import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import type { WidgetContent } from '@/services/adapters/widgetPublisher';
import type { Formatter } from '@/services/i18n/formatter';
import { formatEventTitle, formatLocalEclipseDate } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getLocationSummary, type LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEvent } from '@/services/verdict/types';

function joinLines(...lines: (string | null)[]): string {
  return lines.filter((line) => line !== null).join('\n');
}

/** One eclipse as the widget presents it. */
export class WidgetEclipse {
  readonly summary: LocationSummary | null;
  private readonly date: string;
  private readonly verdict: string;
  /** The mismatch, the skyline or the low Sun, in a few words. */
  private readonly qualifier: string | null;
  private readonly common: Pick<WidgetContent, 'glyph' | 'title' | 'detail'>;
  /** Translated once, because a timeline can hold thousands of days. */
  private readonly dayCaptions: { one: string; other: string };

  constructor(
    private readonly format: Formatter,
    readonly eclipse: Eclipse,
    place: SavedPlace | null,
  ) {
    const { t } = format;
    this.summary = place && getLocationSummary(eclipse, place.location);
    const text = this.summary && formatLocationSummary(format, this.summary);
    this.date = formatLocalEclipseDate(format, eclipse, place?.location ?? null);
    this.verdict = text?.verdict ?? t(`common.eclipseType.${eclipse.type}`);
    this.qualifier = text?.mismatch ? text.note : (text?.view?.label ?? null);
    this.common = {
      glyph: this.summary?.symbolVerdict ?? (eclipse.type === 'hybrid' ? 'total' : eclipse.type),
      title: place ? formatSavedPlaceTitle(format, place) : t('widget.noPlace'),
      detail: joinLines(`${this.verdict} · ${this.date}`, this.qualifier),
    };
    this.dayCaptions = { one: t('widget.dayToGo'), other: t('widget.daysToGo') };
  }

  createDayCountContent(dayCount: number): WidgetContent {
    const caption = dayCount === 1 ? this.dayCaptions.one : this.dayCaptions.other;
    return { ...this.common, value: String(dayCount), caption };
  }

  /** Stays true for as long as the eclipse is ahead. */
  createDateContent(): WidgetContent {
    return {
      ...this.common,
      value: this.date,
      caption: this.format.t('widget.nextEclipse'),
      detail: joinLines(this.verdict, this.qualifier),
    };
  }

  /** For the day itself, where there is no contact to count down to. */
  createTodayContent(): WidgetContent {
    const { t } = this.format;
    const caption = t(this.summary ? 'widget.notVisible' : 'widget.addPlace');
    return { ...this.common, value: t('widget.today'), caption };
  }

  createCountdownContent(event: VisibleEvent, summary: LocationSummary): WidgetContent {
    const { circumstances } = summary;
    return {
      ...this.common,
      value: this.format.formatShortTime(event.timeMs, circumstances.utcOffsetMinutes),
      countdownEndMs: Math.round(event.timeMs),
      caption: formatEventTitle(this.format, event, circumstances),
      detail: this.formatEventDetail(event, summary),
    };
  }

  createEndedContent(following: WidgetEclipse | undefined): WidgetContent {
    const { t } = this.format;
    return {
      ...this.common,
      value: t('widget.ended'),
      caption: t(following ? 'widget.nextEclipse' : 'widget.noEclipse'),
      detail: following?.common.detail ?? '',
    };
  }

  /** Sunlight can return before C3, so a countdown in totality carries the filter rule. */
  private formatEventDetail({ timeMs }: VisibleEvent, summary: LocationSummary): string {
    const { format } = this;
    const { centralPhase, utcOffsetMinutes } = summary.circumstances;
    const time = `${format.formatTime(timeMs, utcOffsetMinutes)} · ${format.formatUtcOffset(utcOffsetMinutes)}`;
    if (!centralPhase || !getUnfilteredInterval(this.eclipse, summary.location)) {
      return joinLines(time, format.t('widget.filterRule.throughout'), this.qualifier);
    }
    return timeMs > centralPhase.startMs && timeMs <= centralPhase.endMs
      ? format.t('widget.filterRule.interval')
      : joinLines(time, this.qualifier);
  }
}

/** The last entry of a timeline. */
export function createFinalContent({ t }: Formatter, hasLaterEclipse: boolean): WidgetContent {
  return {
    glyph: 'none',
    title: 'Umbrario',
    value: '–',
    caption: t(hasLaterEclipse ? 'widget.nextEclipse' : 'widget.noEclipse'),
    detail: t(hasLaterEclipse ? 'widget.openApp' : 'widget.updateApp'),
  };
}
