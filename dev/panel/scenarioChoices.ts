import { SAMPLE_POSITIONS, type Scenario } from '../scenario';

export interface ScenarioChoice {
  title: string;
  field: keyof Scenario;
  valuesByLabel: Record<string, Scenario[keyof Scenario]>;
}

function defineChoice<Field extends keyof Scenario>(
  title: string,
  field: Field,
  valuesByLabel: Record<string, Scenario[Field]>,
): ScenarioChoice {
  return { title, field, valuesByLabel };
}

const PERMISSIONS = { Granted: 'granted', 'Not asked': 'undetermined', Denied: 'denied' } as const;

export const SCENARIO_CHOICES = [
  defineChoice('Clock', 'time', {
    'Real time': null,
    '5 days before': '2027-07-28T10:00:00Z',
    '2027, before C1': '2027-08-02T07:39:30Z',
    '2027, before totality': '2027-08-02T08:44:00Z',
    'After 2027': '2027-08-03T10:00:00Z',
    '2028, before the ring': '2028-01-26T16:52:00Z',
    'After 2035': '2036-01-01T12:00:00Z',
  }),
  defineChoice('Clock error', 'clockErrorS', { None: 0, '60 s fast': 60, '60 s slow': -60 }),
  defineChoice('App', 'isForeground', { Foreground: true, Background: false }),
  defineChoice('Position', 'position', {
    Tarifa: SAMPLE_POSITIONS.tarifa,
    Barcelona: SAMPLE_POSITIONS.barcelona,
    Madrid: SAMPLE_POSITIONS.madrid,
    'On the limit': SAMPLE_POSITIONS.limit,
    Approximate: SAMPLE_POSITIONS.approximate,
    'No reception': null,
  }),
  defineChoice('Location services', 'isLocationServiceEnabled', { On: true, Off: false }),
  defineChoice('Location permission', 'locationPermission', PERMISSIONS),
  defineChoice('Precise location', 'isPreciseLocationAllowed', { On: true, Off: false }),
  defineChoice('Notification permission', 'notificationPermission', PERMISSIONS),
  defineChoice('Notification sound', 'notificationSound', {
    Audible: 'audible',
    Off: 'soundOff',
    'Do Not Disturb': 'doNotDisturb',
    'Silent channel': 'silentChannel',
  }),
  defineChoice('Motion permission', 'motionPermission', PERMISSIONS),
  defineChoice('Answer to prompts', 'promptAnswer', { Allow: 'granted', Deny: 'denied' }),
  defineChoice('Exact alarms', 'hasExactAlarmPermission', { Allowed: true, Blocked: false }),
  defineChoice('Connectivity', 'connectivity', {
    Online: 'online',
    Offline: 'offline',
    Timeout: 'timeout',
    Error: 'error',
    'Rate limit': 'rateLimited',
  }),
  defineChoice('Magnetometer', 'magnetometer', {
    Calibrated: 'calibrated',
    Disturbed: 'disturbed',
    Silent: 'silent',
    Missing: 'missing',
  }),
  defineChoice('Heading', 'headingDeg', { '0°': 0, '62°': 62, '95°': 95, '245°': 245 }),
  defineChoice('Tilt', 'tiltDeg', { Flat: 0, '37°': 37, Upright: 90 }),
  defineChoice('Roll', 'rollDeg', { Level: 0, 'On its side': 90 }),
  defineChoice('Other apps', 'hasOtherApps', { Installed: true, Missing: false }),
  defineChoice('Incoming link', 'incomingUrl', {
    None: null,
    Tarifa: 'umbrario://place?lat=36.0143&lon=-5.6044&eclipse=2027-08-02',
    Malformed: 'umbrario://place?lat=36',
  }),
  defineChoice('Storage', 'isStorageWritable', { Writable: true, Full: false }),
];
