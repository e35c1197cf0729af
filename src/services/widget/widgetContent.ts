import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import type { WidgetContent } from '@/services/adapters/widgetPublisher';
import type { Formatter } from '@/services/i18n/formatter';
import { formatEventTitle } from '@/services/i18n/labels';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocalEclipseDateMs } from '@/services/verdict/countdown';
import type { Circumstances, Verdict, VisibleEvent } from '@/services/verdict/types';

/** One eclipse as the widget presents it. */
export class WidgetEclipse {
  readonly circumstances: Circumstances | null;
  private readonly dateMs: number;
  private readonly common: Pick<WidgetContent, 'glyph' | 'title' | 'detail'>;
  /** Translated once, because a timeline can hold thousands of days. */
  private readonly dayCaptions: { one: string; other: string };

  constructor(
    private readonly format: Formatter,
    readonly eclipse: Eclipse,
    place: SavedPlace | null,
  ) {
    this.circumstances = place && getCircumstances(eclipse, place.location);
    this.dateMs = getLocalEclipseDateMs(eclipse, place?.location ?? null);
    this.common = {
      glyph: this.getGlyph(),
      title: place?.label ?? format.t('widget.noPlace'),
      detail: `${this.formatVerdict()} · ${this.formatDate()}`,
    };
    this.dayCaptions = { one: format.t('widget.dayToGo'), other: format.t('widget.daysToGo') };
  }

  createDayCountContent(dayCount: number): WidgetContent {
    const caption = dayCount === 1 ? this.dayCaptions.one : this.dayCaptions.other;
    return { ...this.common, value: String(dayCount), caption };
  }

  /** Stays true for as long as the eclipse is ahead. */
  createDateContent(): WidgetContent {
    return {
      ...this.common,
      value: this.formatDate(),
      caption: this.format.t('widget.nextEclipse'),
      detail: this.formatVerdict(),
    };
  }

  /** For the day itself, where there is no contact to count down to. */
  createTodayContent(): WidgetContent {
    const { t } = this.format;
    const caption = t(this.circumstances ? 'widget.notVisible' : 'widget.addPlace');
    return { ...this.common, value: t('widget.today'), caption };
  }

  createCountdownContent(event: VisibleEvent, circumstances: Circumstances): WidgetContent {
    return {
      ...this.common,
      value: '',
      countdownEndMs: Math.round(event.timeMs),
      caption: formatEventTitle(this.format, event, circumstances),
      detail: this.formatEventDetail(event, circumstances),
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

  private getGlyph(): Verdict {
    if (this.circumstances) {
      return this.circumstances.mismatch ? 'partial' : this.circumstances.verdict;
    }
    return this.eclipse.type === 'hybrid' ? 'total' : this.eclipse.type;
  }

  private formatDate(): string {
    return this.format.formatDate(this.dateMs, 0, 'short');
  }

  private formatVerdict(): string {
    const { t } = this.format;
    if (!this.circumstances) return t(`common.eclipseType.${this.eclipse.type}`);
    const { mismatch, verdict } = this.circumstances;
    return mismatch ? t(`summary.mismatchNote.${mismatch}`) : t(`common.verdict.${verdict}`);
  }

  /** Sunlight can return before C3, so a countdown in the central phase carries the filter rule. */
  private formatEventDetail({ timeMs }: VisibleEvent, circumstances: Circumstances): string {
    const { centralPhase, utcOffsetMinutes } = circumstances;
    if (centralPhase && timeMs > centralPhase.startMs && timeMs <= centralPhase.endMs) {
      return this.format.t(`widget.filterRule.${centralPhase.type}`);
    }
    const time = this.format.formatTime(timeMs, utcOffsetMinutes);
    return `${time} · ${this.format.formatUtcOffset(utcOffsetMinutes)}`;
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
