import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { VerdictChip } from '@/components/verdict/VerdictChip';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { getEclipse } from '@/db/eclipses';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { formatLocationSubtitle } from '@/services/i18n/labels';
import { computePinSummary } from '@/services/map/pinSummary';
import { formatPinSummary, type PinSummaryText } from '@/services/map/pinSummaryText';
import { type ColorToken, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { MapPanel } from './MapPanel';

/** With large text the content scrolls within this share of the screen height. */
const MAX_CONTENT_HEIGHT_RATIO = 0.36;

interface PinCardProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  onOpen(): void;
  onDismiss(): void;
}

function MismatchLine(props: { icon: IconName; color: ColorToken; text: string }): ReactElement {
  return (
    <View style={styles.mismatchLine}>
      <Icon name={props.icon} size={16} color={props.color} />
      <AppText variant="captionStrong" color={props.color} style={styles.fill}>
        {props.text}
      </AppText>
    </View>
  );
}

function FigureRow({ figures }: Pick<PinSummaryText, 'figures'>): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ value, caption }, index) => (
        <View
          key={caption}
          accessible
          style={index === figures.length - 1 ? styles.lastFigure : styles.figure}
        >
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** What the pinned location sees of `eclipse`. */
export function PinCard({ eclipse, location, onOpen, onDismiss }: PinCardProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const frame = useSafeAreaFrame();
  const title = useLocationTitle(location);
  const summary = computePinSummary(eclipse, location);
  const { figures, mismatch, centreLine, notVisibleReason } = formatPinSummary(format, summary);
  const { verdict } = summary.circumstances;

  const announcement = mismatch
    ? `${mismatch.official}. ${mismatch.computed}`
    : `${title}: ${t(`common.verdict.${verdict}`)}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <MapPanel>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: frame.height * MAX_CONTENT_HEIGHT_RATIO }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.row}>
          {!mismatch && <VerdictGlyph verdict={verdict} size={38} />}
          <View style={styles.fill}>
            <AppText variant="heading" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatLocationSubtitle(format, location)}
            </AppText>
          </View>
          {!mismatch && (
            <VerdictChip
              summary={getLocationSummary(getEclipse(summary.circumstances.eclipseId), location)}
            />
          )}
        </View>
        {mismatch && (
          <View style={styles.mismatch}>
            <MismatchLine
              icon="shield-checkmark"
              color={VERDICT_COLOR_TOKENS[verdict]}
              text={mismatch.official}
            />
            <MismatchLine icon="location" color="verdictLimit" text={mismatch.computed} />
          </View>
        )}
        {notVisibleReason === null ? (
          <FigureRow figures={figures} />
        ) : (
          <AppText color="textSecondary">{notVisibleReason}</AppText>
        )}
        {centreLine && (
          <View accessible style={styles.spread}>
            <AppText variant="caption" color="textSecondary">
              {centreLine.route}
            </AppText>
            <AppText variant="captionStrong">{centreLine.benefit}</AppText>
          </View>
        )}
      </ScrollView>
      <View style={styles.row}>
        <Button
          label={t(verdict === 'none' ? 'map.card.openPlace' : 'map.card.seeTimes')}
          onPress={onOpen}
          style={styles.openButton}
        />
        <IconButton
          icon="close"
          label={t('map.card.removePin')}
          hasBackground
          onPress={onDismiss}
        />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  figure: { flexGrow: 1 },
  // Its caption wraps beside a 12-hour time. With less than `flexBasis` left, it takes a new row.
  lastFigure: { flexGrow: 3, flexBasis: 76 },
  mismatch: { gap: 2 },
  mismatchLine: { flexDirection: 'row', gap: 8 },
  openButton: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
