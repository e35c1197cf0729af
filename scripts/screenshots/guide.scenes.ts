import type { Page } from 'playwright-core';

import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../dev/guideSamples';
import { clockCollection } from '@/db/guideRecords';
import { encodeRecord } from '@/db/storage/recordCodec';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import type { Scene } from './scene';

const tarifa = createGuideSample('Tarifa');
const madrid = createGuideSample('Madrid');
const seville = createGuideSample('Sevilla', '2028-01-26');
const barcelona = createGuideSample('Barcelona', '2028-01-26');
const onLimit = createGuideSample('36.77703, -4.99905');
const nearLimit = createGuideSample('43.69, -3.7', '2026-08-12');
const fixRequired = createGuideSample('34.67, -5.5');
const outsidePath = createGuideSample('36.83, -4.42');
const insidePath = createGuideSample('36.783, -2.243');
const { startMs, endMs } = getSampleInterval(tarifa);
const approachMs = startMs - 8 * MS_PER_MINUTE;
const rehearsalDayMs = tarifa.startMs - 30 * MS_PER_DAY;

async function advanceClock(page: Page, durationS: number): Promise<void> {
  await page.clock.setFixedTime(Date.now() + durationS * MS_PER_SECOND);
}

function createRehearsalScene(name: string, elapsedS: number): Scene {
  return {
    name,
    ...createGuideLaunch(tarifa, rehearsalDayMs, { isClockRunning: true }, 'Rehearsal'),
    async runSteps(page, t) {
      await page.getByRole('button', { name: t('guide.rehearsal.start') }).click();
      await advanceClock(page, elapsedS);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'guide-early', ...createGuideLaunch(tarifa, tarifa.startMs - 5 * MS_PER_HOUR) },
  { name: 'guide-before', ...createGuideLaunch(tarifa, tarifa.startMs - 24 * MS_PER_MINUTE) },
  { name: 'guide-partial', ...createGuideLaunch(tarifa, startMs - 25 * MS_PER_MINUTE) },
  { name: 'guide-safety-panel', ...createGuideLaunch(tarifa, startMs - 42 * MS_PER_SECOND) },
  { name: 'guide-totality', ...createGuideLaunch(tarifa, endMs - 139 * MS_PER_SECOND) },
  {
    name: 'guide-ending',
    ...createGuideLaunch(tarifa, endMs - 22 * MS_PER_SECOND, { isClockRunning: true }),
    runSteps: (page, t) => page.getByText(t('guide.instruction.ending')).waitFor(),
  },
  { name: 'guide-just-ended', ...createGuideLaunch(tarifa, endMs + 11 * MS_PER_SECOND) },
  { name: 'guide-after', ...createGuideLaunch(tarifa, tarifa.endMs + MS_PER_MINUTE) },
  { name: 'guide-annularity', ...createGuideLaunch(seville, seville.peakMs) },
  {
    name: 'guide-behind-hills',
    ...createGuideLaunch(barcelona, barcelona.endMs - 3 * MS_PER_MINUTE),
  },
  { name: 'guide-sunset', ...createGuideLaunch(seville, seville.endMs + MS_PER_MINUTE) },
  { name: 'guide-madrid', ...createGuideLaunch(madrid, madrid.peakMs - 3 * MS_PER_MINUTE) },
  { name: 'guide-limit', ...createGuideLaunch(onLimit, onLimit.peakMs - 2 * MS_PER_MINUTE) },
  {
    name: 'guide-near-limit',
    ...createGuideLaunch(nearLimit, nearLimit.peakMs - 4 * MS_PER_MINUTE),
  },
  { name: 'guide-mismatch-outside', ...createGuideLaunch(outsidePath, approachMs) },
  { name: 'guide-mismatch-inside', ...createGuideLaunch(insidePath, approachMs) },
  {
    name: 'guide-unconfirmed',
    ...createGuideLaunch(tarifa, startMs - 42 * MS_PER_SECOND, { locationPermission: 'denied' }),
  },
  { name: 'guide-fix-required', ...createGuideLaunch(fixRequired, approachMs, { position: null }) },
  {
    name: 'guide-location-off',
    ...createGuideLaunch(fixRequired, approachMs, { isLocationServiceEnabled: false }),
  },
  {
    name: 'guide-confirmed',
    ...createGuideLaunch(tarifa, approachMs, { position: null }),
    runSteps: (page, t) => page.getByRole('button', { name: t('guide.presence.confirm') }).click(),
  },
  {
    name: 'guide-stopped',
    ...createGuideLaunch(tarifa, tarifa.peakMs),
    runSteps: (page, t) => page.getByRole('button', { name: t('guide.session.stop') }).click(),
  },
  {
    name: 'guide-clock-wrong',
    ...createGuideLaunch(tarifa, tarifa.peakMs),
    storageItems: {
      'clockEvidence/current': encodeRecord(clockCollection, {
        fixErrorMs: null,
        serverErrorMs: 60_000,
      }),
    },
  },
  {
    name: 'guide-no-exact-alarms',
    ...createGuideLaunch(tarifa, approachMs, { hasExactAlarmPermission: false }),
  },
  {
    name: 'guide-muted',
    ...createGuideLaunch(tarifa, approachMs),
    runSteps: (page, t) => page.getByRole('button', { name: t('guide.voice.mute') }).click(),
  },
  {
    name: 'guide-safety-panel-ring',
    ...createGuideLaunch(seville, seville.startMs - 42 * MS_PER_SECOND),
  },
  { name: 'guide-unavailable', ...createGuideLaunch(tarifa, rehearsalDayMs) },
  {
    name: 'guide-no-notifications',
    ...createGuideLaunch(tarifa, approachMs, { notificationPermission: 'denied' }),
  },
  {
    name: 'guide-not-visible',
    ...createGuideLaunch(
      { ...madrid, eclipseId: '2027-02-06' },
      Date.parse('2027-02-06T15:00:00Z'),
    ),
  },
  { name: 'guide-banner-partial', ...createGuideLaunch(tarifa, approachMs, {}, 'PlaceDetail') },
  {
    name: 'guide-banner-totality',
    ...createGuideLaunch(tarifa, tarifa.peakMs),
    routes: [],
    savedPlaces: [{ location: tarifa.location }],
  },
  {
    name: 'guide-banner-early',
    ...createGuideLaunch(tarifa, tarifa.startMs - 315 * MS_PER_MINUTE),
    routes: [],
    savedPlaces: [{ location: tarifa.location }],
  },
  {
    name: 'guide-banner-unconfirmed',
    ...createGuideLaunch(tarifa, approachMs, { position: null }, 'PlaceDetail'),
  },
  {
    name: 'guide-bar-place',
    ...createGuideLaunch(tarifa, startMs - 30 * MS_PER_SECOND, {}, 'PlaceDetail'),
  },
  {
    name: 'guide-bar-map',
    ...createGuideLaunch(tarifa, tarifa.peakMs),
    routes: [{ name: 'Map', params: { location: tarifa.location } }],
  },
  {
    name: 'guide-bar-urgent',
    ...createGuideLaunch(tarifa, endMs - 4 * MS_PER_SECOND),
    routes: [
      { name: 'Compass', params: { location: tarifa.location, eclipseId: tarifa.eclipseId } },
    ],
  },
  { name: 'rehearsal-ready', ...createGuideLaunch(tarifa, rehearsalDayMs, {}, 'Rehearsal') },
  createRehearsalScene('rehearsal-totality', 55),
  createRehearsalScene('rehearsal-finished', 125),
  { name: 'rehearsal-unavailable', ...createGuideLaunch(tarifa, approachMs, {}, 'Rehearsal') },
];
