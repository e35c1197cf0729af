import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { formatLocationTextError } from '@/services/locationText/errorText';
import { isAppLink, parseAppLink } from '@/services/locationText/links/appLink';
import { resolveLinkedLocation } from '@/services/sharing/linkedLocation';

import { useStores } from './useStores';

/** The scheme alone only starts the app. */
const LAUNCH_LINK_PATTERN = /^umbrario:\/*$/i;

/** Opens the location of an `umbrario://` link. Call it inside the container, after the navigator. */
export function useOpenAppLinks(): void {
  // The formatter is read in the listener: a new subscription would repeat the launch URL.
  const { services, formatter, toast } = useStores();
  const container = useContext(NavigationContainerRefContext);

  useEffect(
    () =>
      services.linking.subscribeToUrls((url) => {
        if (!isAppLink(url) || LAUNCH_LINK_PATTERN.test(url)) return;
        const result = parseAppLink(url);
        if (result.kind === 'coordinates') {
          const params = {
            location: resolveLinkedLocation(result.point),
            eclipseId: result.eclipseId,
          };
          container?.dispatch(StackActions.push('PlaceDetail', params));
          return;
        }
        const format = formatter.getState();
        toast.showToast({
          message: formatLocationTextError(format, result).message,
          action: {
            label: format.t('sharing.search'),
            onPress: () => container?.dispatch(StackActions.push('Search', {})),
          },
        });
      }),
    [services, formatter, toast, container],
  );
}
