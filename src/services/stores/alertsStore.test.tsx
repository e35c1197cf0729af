import type { LaunchOptions } from '../../../dev/launchOptions';
import { findLocation } from '../../../dev/sampleLocations';
import { MADRID, TARIFA } from '../../../test/alertFixtures';
import { createTestStores } from '../../../test/renderWithStores';
import { getEclipse } from '@/db/eclipses';
import type { Alert } from '@/services/adapters/alertScheduler';

import { createStores } from './createStores';

const SAVED_TARIFA = [{ location: TARIFA, alertsEnabled: true }];
const NEWER_TEXT = '{"version":99}';

async function createFixture(options: LaunchOptions) {
  const { scenario, standIns, stores } = await createTestStores(options);
  const flushTimers = () => jest.advanceTimersByTimeAsync(10);
  await flushTimers();

  const fixture = {
    ...standIns,
    scenario,
    stores,
    flushTimers,
    listKinds: () => standIns.alertScheduler.getScheduledAlerts().map(({ kind }) => kind),
    listTitles: () => standIns.alertScheduler.getScheduledAlerts().map(({ title }) => title),
    async restartStores() {
      await flushTimers();
      fixture.stores.dispose();
      fixture.stores = await createStores(standIns);
      await flushTimers();
    },
  };
  return fixture;
}

describe('a place whose write failed', () => {
  async function saveUnwritablePlace() {
    const fixture = await createFixture({ scenario: { isStorageWritable: false } });
    fixture.stores.userData.getState().savePlace(TARIFA);
    await fixture.flushTimers();
    return fixture;
  }

  test('keeps its alerts after a restart', async () => {
    const fixture = await saveUnwritablePlace();
    await fixture.restartStores();
    await fixture.restartStores();
    expect(fixture.listKinds()).toHaveLength(5);
  });

  test('is recovered from its alerts', async () => {
    const fixture = await saveUnwritablePlace();
    await fixture.restartStores();
    expect(fixture.stores.userData.getState().savedPlaces).toMatchObject([{ location: TARIFA }]);
  });

  test('is dropped from its alerts once it is stored', async () => {
    const fixture = await saveUnwritablePlace();
    fixture.scenario.setState({ isStorageWritable: true });
    await fixture.flushTimers();
    const alerts = fixture.alertScheduler.getScheduledAlerts();
    expect(alerts.map(({ unstoredPlace }) => unstoredPlace)).toEqual(Array(5).fill(undefined));
  });
});

describe('a place whose record is from a newer version', () => {
  async function restartWithNewerPlace() {
    const savedPlaces = [...SAVED_TARIFA, { location: MADRID, alertsEnabled: true }];
    const fixture = await createFixture({ savedPlaces });
    await fixture.storage.setItem('places/place-0', NEWER_TEXT);
    await fixture.restartStores();
    return fixture;
  }

  test('keeps its alerts', async () => {
    expect((await restartWithNewerPlace()).listKinds()).toHaveLength(8);
  });

  test('does not protect the alerts of a deleted place', async () => {
    const fixture = await restartWithNewerPlace();
    fixture.stores.userData.getState().deletePlace('place-1');
    await fixture.flushTimers();
    expect(fixture.listTitles().join()).not.toContain('Madrid');
  });
});

describe('the kinds that the user turned off', () => {
  const options: LaunchOptions = {
    savedPlaces: SAVED_TARIFA,
    settings: { alertKinds: ['hourBefore', 'totalityEnd'] },
  };

  test.each([
    ['corrupt', '{"version":1,"da'],
    ['newer', NEWER_TEXT],
  ])('stay off with %s settings', async (_, text) => {
    const fixture = await createFixture(options);
    await fixture.storage.setItem('settings/current', text);
    await fixture.restartStores();
    expect(fixture.listKinds()).toEqual(['hourBefore', 'totalityEnd']);
  });

  test('stay off after a failed settings read', async () => {
    const fixture = await createFixture(options);
    jest.spyOn(fixture.storage, 'getItem').mockRejectedValueOnce(new Error('Injected fault'));
    await fixture.restartStores();
    expect(fixture.listKinds()).toEqual(['hourBefore', 'totalityEnd']);
  });
});

describe('the guide target', () => {
  const target = { eclipse: getEclipse('2027-08-02'), location: TARIFA, hasFilterReminder: false };
  const options = { savedPlaces: [{ location: findLocation('Málaga'), alertsEnabled: true }] };

  test('is reconciled without a timer', async () => {
    const fixture = await createFixture(options);
    const reconciliation = new Promise<void>((resolve) => fixture.stores.alerts.subscribe(resolve));
    fixture.stores.alerts.setGuideTarget(target);
    await reconciliation;
    expect(fixture.listTitles().at(-1)).toBe('Glasses on now · Tarifa');
  });

  test('leaves no alert behind once it is cleared', async () => {
    const fixture = await createFixture(options);
    fixture.stores.alerts.setGuideTarget(target);
    await fixture.flushTimers();
    fixture.stores.alerts.setGuideTarget(null);
    await fixture.flushTimers();
    expect(fixture.listTitles().join()).not.toContain('Tarifa');
  });

  test('causes no reconciliation for a move of 50 m', async () => {
    const { stores, flushTimers } = await createFixture(options);
    stores.alerts.setGuideTarget(target);
    await flushTimers();
    const status = stores.alerts.getState();
    const location = { ...TARIFA, latitude: TARIFA.latitude + 0.00045 };
    stores.alerts.setGuideTarget({ ...target, location });
    await flushTimers();
    expect(stores.alerts.getState()).toBe(status);
  });
});

test('a pending filter reminder is the only end alert, also without a guide target', async () => {
  const fixture = await createFixture({ savedPlaces: SAVED_TARIFA });
  const endAlert = fixture.alertScheduler.getScheduledAlerts()[4];
  const reminder: Alert = { ...endAlert, id: 'filterReminder', kind: 'filterReminder' };
  await fixture.alertScheduler.scheduleAlert(reminder);
  await fixture.stores.alerts.reconcileSchedule();
  expect(fixture.listTitles().filter((title) => title.startsWith('Glasses on'))).toHaveLength(1);
});
