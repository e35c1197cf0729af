import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TimeRow } from '@/components/verdict/TimeRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLimbShortfall, formatStepDetails } from '@/services/i18n/skyText';
import { isApproximateLocation } from '@/services/location/locationAccuracy';
import { type ColorToken, darkTheme } from '@/services/theme/colors';
import { type CentralPhaseStep, listCentralPhaseSteps } from '@/services/verdict/centralPhaseSteps';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLimbCorrectedPhase } from '@/services/verdict/limbCorrectedPhase';
import { computeSkyScene } from '@/services/verdict/skyScene';
import type { CentralPhase } from '@/services/verdict/types';

import { BeadPreview } from './BeadPreview';

const STEP_STYLES: Record<CentralPhaseStep['name'], { icon: IconName; color: ColorToken }> = {
  totalityStart: { icon: 'sparkles-outline', color: 'verdictTotal' },
  unfilteredStart: { icon: 'eye-outline', color: 'textPrimary' },
  unfilteredEnd: { icon: 'glasses-outline', color: 'textPrimary' },
  totalityEnd: { icon: 'sparkles-outline', color: 'verdictTotal' },
  annularityStart: { icon: 'ellipse-outline', color: 'verdictAnnular' },
  annularityEnd: { icon: 'sparkles-outline', color: 'verdictAnnular' },
};

/** A preview shows the beads this long outside the real central phase. */
const PREVIEW_OFFSET_MS = 4500;

interface CentralPhaseTimelineProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

function RuleRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View accessible style={styles.rule}>
      <View style={styles.glyph}>
        <Icon name={icon} color="verdictAnnular" />
      </View>
      <AppText style={styles.ruleText}>{text}</AppText>
    </View>
  );
}

/** Precedes the timeline in an `IncrementalScrollView`, where it is often the last thing in view. */
export function CentralPhaseTitle({ type }: { type: CentralPhase['type'] }): ReactElement {
  const { t } = useFormatter();
  return (
    <AppText variant="heading" role="heading" style={styles.title}>
      {t(`sky.timelineTitle.${type}`)}
    </AppText>
  );
}

/**
 * The central phase with the real Moon, and the filter rule that follows from it. Null where C2 and
 * C3 are not listed.
 */
export function CentralPhaseTimeline(props: CentralPhaseTimelineProps): ReactElement | null {
  const { eclipse, location } = props;
  const format = useFormatter();
  const { t } = format;
  const phase = getLimbCorrectedPhase(eclipse, location);
  if (!phase) return null;

  const { utcOffsetMinutes } = getCircumstances(eclipse, location);
  const steps = listCentralPhaseSteps(eclipse, location);
  const shortfallText = formatLimbShortfall(format, phase);
  const hasUnfilteredInterval = steps.some(({ name }) => name === 'unfilteredStart');
  const isPositionLimiting = phase.type === 'total' && isApproximateLocation(location);
  const previews = steps.flatMap((step) => {
    if (!('offsetS' in step)) return [];
    const offsetMs =
      step.timeMs === phase.interval?.startMs ? -PREVIEW_OFFSET_MS : PREVIEW_OFFSET_MS;
    return { name: step.name, scene: computeSkyScene(eclipse, location, step.timeMs + offsetMs) };
  });

  return (
    <View style={styles.timeline}>
      <ListCard>
        {previews.length > 0 && (
          <View aria-hidden style={styles.previews}>
            {previews.map(({ name, scene }) => (
              <BeadPreview key={name} scene={scene} caption={t(`sky.steps.${name}.preview`)} />
            ))}
          </View>
        )}
        {shortfallText !== null && <RuleRow icon="alert-circle-outline" text={shortfallText} />}
        {steps.map((step) => (
          <TimeRow
            key={step.name}
            glyph={
              <View style={styles.glyph}>
                <Icon name={STEP_STYLES[step.name].icon} color={STEP_STYLES[step.name].color} />
              </View>
            }
            title={t(`sky.steps.${step.name}.title`)}
            details={formatStepDetails(format, step)}
            time={format.formatTime(step.timeMs, utcOffsetMinutes)}
            timeColor={STEP_STYLES[step.name].color}
          />
        ))}
        {!hasUnfilteredInterval && (
          <RuleRow
            icon="glasses-outline"
            text={t(`sky.noUnfilteredInterval.${isPositionLimiting ? 'approximate' : phase.type}`)}
          />
        )}
      </ListCard>
      {hasUnfilteredInterval && (
        <AppText variant="caption" color="textSecondary">
          {t('sky.filterRule')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Halves the gap between two children of the scroll view.
  title: { marginBottom: -8 },
  timeline: { gap: 8 },
  previews: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.background,
  },
  glyph: { width: 32, alignItems: 'center' },
  rule: { flexDirection: 'row', gap: 10, paddingStart: 14, paddingEnd: 16, paddingVertical: 12 },
  ruleText: { flex: 1, fontSize: 14, lineHeight: 20 },
});
