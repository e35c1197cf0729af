import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceAlertNotice } from '@/components/alerts/PlaceAlertNotice';
import { PlaceAlertsSection } from '@/components/alerts/PlaceAlertsSection';
import { DestinationList } from '@/components/destinations/DestinationList';
import { LiveBanner } from '@/components/guide/LiveBanner';
import { CentralPhaseTimeline, CentralPhaseTitle } from '@/components/sky/CentralPhaseTimeline';
import { IncrementalScrollView } from '@/components/ui/IncrementalScrollView';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useEclipseDaySite } from '@/hooks/useLiveGuide';
import { getRelocationReason } from '@/services/destinations/relocationReason';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEclipse } from '@/services/verdict/types';
import { hasTimeline, selectVerdictNotices } from '@/services/verdict/verdictNotice';

import { DetailsSheet } from './DetailsSheet';
import { LaterEclipseRow } from './LaterEclipseRow';
import { PathCard } from './PathCard';
import { PlaceActions } from './PlaceActions';
import { SkyCard } from './SkyCard';
import { TimesSection } from './TimesSection';
import { VerdictBanner } from './VerdictBanner';
import { VerdictNotice } from './VerdictNotice';

interface VisibleEclipseContentProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
  onEclipseChange(eclipse: Eclipse): void;
  onOpenMap(): void;
}

/** Place Detail's sections, in order of urgency. */
export function VisibleEclipseContent({
  eclipse,
  location,
  visible,
  onEclipseChange,
  onOpenMap,
}: VisibleEclipseContentProps): ReactElement {
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const openDetails = (): void => setAreDetailsOpen(true);
  const summary = getLocationSummary(eclipse, location);
  const noticeKinds = selectVerdictNotices(eclipse, summary);
  const [mainNotice, ...otherNotices] = noticeKinds.map((kind) => (
    <VerdictNotice key={kind} kind={kind} summary={summary} onOpenMap={onOpenMap} />
  ));
  const timelineType = hasTimeline(summary) && summary.circumstances.centralPhase?.type;
  // Near a limit the destinations matter most, unless a better position could settle the verdict.
  const isNoticeAfterDestinations =
    summary.symbolVerdict === 'limit' && noticeKinds[0] !== 'approximatePosition';
  const hasLimbShortfall = noticeKinds.includes('limbAbsent') || noticeKinds.includes('limbShort');
  const isGoodLocation = getRelocationReason(eclipse, location) === null && !hasLimbShortfall;
  const destinations = <DestinationList eclipse={eclipse} location={location} />;
  // With the live banner, a small phone's first view has room for the verdict or the sky, not both.
  const hasLiveBanner = useEclipseDaySite() !== null;
  const skyCard = (
    <SkyCard key={eclipse.id} eclipse={eclipse} location={location} visible={visible}>
      <EclipseSwitcher
        isOnSky
        eclipse={eclipse}
        location={location}
        onEclipseChange={onEclipseChange}
      />
    </SkyCard>
  );

  return (
    <>
      <IncrementalScrollView initialCount={2}>
        <View style={styles.overview}>
          <LiveBanner location={location} />
          {!hasLiveBanner && skyCard}
          <VerdictBanner summary={summary} onOpenDetails={openDetails} />
          {!isNoticeAfterDestinations && mainNotice}
          <PlaceAlertNotice location={location} isCompact={mainNotice !== undefined} />
        </View>
        {!isGoodLocation && destinations}
        {isNoticeAfterDestinations && mainNotice}
        {hasLiveBanner && skyCard}
        <TimesSection eclipse={eclipse} location={location} visible={visible} />
        {timelineType && <CentralPhaseTitle type={timelineType} />}
        {timelineType && <CentralPhaseTimeline eclipse={eclipse} location={location} />}
        {otherNotices}
        {isGoodLocation && destinations}
        {summary.verdict === 'partial' && (
          <LaterEclipseRow
            eclipse={eclipse}
            location={location}
            onEclipseChange={onEclipseChange}
          />
        )}
        <PathCard eclipse={eclipse} location={location} />
        <PlaceAlertsSection eclipse={eclipse} location={location} />
        <PlaceActions eclipse={eclipse} location={location} onOpenDetails={openDetails} />
      </IncrementalScrollView>
      {areDetailsOpen && (
        <DetailsSheet summary={summary} onClose={() => setAreDetailsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ overview: { gap: 12 } });
