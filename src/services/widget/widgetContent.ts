import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import type { WidgetContent } from '@/services/adapters/widgetPublisher';
import type { Formatter } from '@/services/i18n/formatter';
import { formatEventTitle, formatLocalEclipseDate } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getLocationSummary, type LocationSummary } from '@/services/verdict/locationSummary';

type CountdownContent = WidgetContent & { countdownEndMs: number };

/** A small widget truncates after three lines, so `lines` must be in order of importance. */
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
      detail: this.qualifier
        ? joinLines(this.verdict, this.qualifier, this.date)
        : `${this.verdict} · ${this.date}`,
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

  /** One for each visible contact. Sunlight can return before C3, so the interval's end replaces it. */
  listCountdownContents({ location, circumstances }: LocationSummary): CountdownContent[] {
    const { format } = this;
    const { utcOffsetMinutes, visible } = circumstances;
    const interval = getUnfilteredInterval(this.eclipse, location);
    const targets = (visible?.events ?? [])
      .filter(({ name }) => !(interval && name === 'c3'))
      .map((event) => ({
        timeMs: event.timeMs,
        caption: formatEventTitle(format, event, circumstances),
      }));
    if (interval)
      targets.push({ timeMs: interval.endMs, caption: format.t('guide.milestone.unfilteredEnd') });
    const filterRule = format.t(`widget.filterRule.${interval ? 'filtered' : 'throughout'}`);

    return targets
      .sort((first, second) => first.timeMs - second.timeMs)
      .map(({ timeMs, caption }) => {
        const time = `${format.formatTime(timeMs, utcOffsetMinutes)} · ${format.formatUtcOffset(utcOffsetMinutes)}`;
        const isInInterval = interval && timeMs > interval.startMs && timeMs <= interval.endMs;
        return {
          ...this.common,
          value: format.formatShortTime(timeMs, utcOffsetMinutes),
          countdownEndMs: Math.round(timeMs),
          caption,
          detail: isInInterval
            ? format.t('widget.filterRule.interval')
            : joinLines(filterRule, this.qualifier, time),
        };
      });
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
