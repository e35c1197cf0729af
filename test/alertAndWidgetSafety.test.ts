import fc from 'fast-check';

import { computeExpectedAlerts } from '@/services/alerts/expectedAlerts';
import { Formatter } from '@/services/i18n/formatter';
import { en } from '@/services/i18n/locales/en';
import { es } from '@/services/i18n/locales/es';
import { fr } from '@/services/i18n/locales/fr';
import { buildWidgetTimeline } from '@/services/widget/widgetTimeline';
import { MS_PER_DAY } from '@/utils/time';

import { createUserData, ENGLISH, SPANISH, TARIFA } from './alertFixtures';
import { createNearLimitArbitrary } from './eclipseArbitraries';

// Neither a notification nor the widget knows where the user is, or that it is shown on time.
const UNFILTERED_VIEWING_WORDS =
  /\boff\b|remove|naked|without (glasses|filters)|qu[ií]t[aeá]|gafas fuera|sin (gafas|filtro)|simple vista|enlevez|retirez|sans (lunettes|filtre)|(?<!jamais )à l’œil nu/i;

test.each([en, es, fr])('no notification or widget string allows unfiltered viewing', (locale) => {
  const strings = JSON.stringify([locale.alerts.notification, locale.widget]);
  expect(strings).not.toMatch(UNFILTERED_VIEWING_WORDS);
});

test('no alert or widget entry says "glasses off", for any location, eclipse or language', () => {
  const formatArbitrary = fc.constantFrom(ENGLISH, SPANISH, new Formatter('fr', true));
  fc.assert(
    fc.property(createNearLimitArbitrary(100), formatArbitrary, ({ eclipse, observer }, format) => {
      const userData = createUserData([{ ...TARIFA, ...observer, municipalityCode: null }]);
      const nowMs = eclipse.firstContactMs - 2 * MS_PER_DAY;
      const [{ alerts, savedPlace }] = computeExpectedAlerts(userData, format, nowMs).places;
      const entries = buildWidgetTimeline({
        primaryPlace: savedPlace,
        format,
        nowMs,
        dailyEntryLimit: 2,
      });
      expect(JSON.stringify([alerts, entries])).not.toMatch(UNFILTERED_VIEWING_WORDS);
    }),
  );
});
