import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The attribution that Open-Meteo's licence requires beside its data. */
export function OpenMeteoLink(): ReactElement {
  const { t } = useFormatter();
  const { linking } = useServices();

  function openWebsite(): void {
    // The call rejects on a phone without a browser, where the credit still names the source.
    linking.openUrl(OPEN_METEO_URL).catch(() => undefined);
  }

  return (
    <Touchable role="link" onPress={openWebsite} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('forecast.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from spacing the text apart from its neighbours.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
    paddingVertical: 8,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  text: { textDecorationLine: 'underline' },
});
