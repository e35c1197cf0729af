import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SavePlaceButton } from '@/components/places/SavePlaceButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import type { Destination } from '@/services/destinations/findDestinations';
import { isAtSea } from '@/services/map/openSea';
import { formatPinCard, formatPinSubtitle } from '@/services/map/pinCardText';
import { type ColorToken, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { MapPanel, PANEL_GAP } from './MapPanel';

interface PinCardProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  destinations: Destination[];
  /** The test for the sea reads the basemap. */
  isMapDataLoaded: boolean;
  onOpen(): void;
  onDismiss(): void;
}

function MismatchLine(props: { icon: IconName; color: ColorToken; text: string }): ReactElement {
  return (
    <View style={styles.mismatchLine}>
      <Icon name={props.icon} size={18} color={props.color} />
      <AppText variant="button" color={props.color} style={styles.fill}>
        {props.text}
      </AppText>
    </View>
  );
}

/** What the pinned location sees of `eclipse`. */
export function PinCard(props: PinCardProps): ReactElement {
  const { eclipse, location, destinations, isMapDataLoaded, onOpen, onDismiss } = props;
  const format = useFormatter();
  const { t } = format;
  const title = useLocationTitle(location);
  const summary = getLocationSummary(eclipse, location);
  const text = formatPinCard(format, summary, destinations);
  const verdictColor = VERDICT_COLOR_TOKENS[summary.verdict];

  const announcement =
    text.kind === 'mismatch' ? `${text.official}. ${text.computed}` : `${title}: ${text.headline}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <MapPanel>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatPinSubtitle(format, location, isMapDataLoaded && isAtSea(location))}
          </AppText>
        </View>
        <SavePlaceButton location={location} />
        <IconButton
          icon="close"
          label={t('map.card.removePin')}
          color="textSecondary"
          onPress={onDismiss}
        />
      </View>
      {text.kind === 'mismatch' ? (
        <View style={styles.mismatch}>
          <MismatchLine icon="shield-checkmark" color={verdictColor} text={text.official} />
          <MismatchLine icon="location" color="verdictLimit" text={text.computed} />
        </View>
      ) : (
        <>
          <AppText variant="title" color={verdictColor}>
            {text.headline}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {text.detail}
          </AppText>
        </>
      )}
      <Button
        label={t(summary.verdict === 'none' ? 'map.card.openPlace' : 'map.card.seeTimes')}
        onPress={onOpen}
        style={styles.openButton}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -10, marginBottom: -4 },
  fill: { flex: 1 },
  detail: { marginTop: -PANEL_GAP, fontSize: 14, lineHeight: 20 },
  mismatch: { gap: 4 },
  mismatchLine: { flexDirection: 'row', gap: 8 },
  openButton: { minHeight: MIN_TOUCH_SIZE + 4 },
});
