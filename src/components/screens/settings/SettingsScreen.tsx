import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../../hooks/useAppState';
import { AlertSettingsSection } from '../../alerts/AlertSettingsSection';
import { SafetySheet } from '../../firstLaunch/SafetySheet';
import { UsageReportSwitch } from '../../firstLaunch/UsageReportSwitch';
import type { ScreenProps } from '../../navigation/routes';
import { StorageNotice } from '../../places/StorageNotice';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { DeleteAllPlacesSheet } from './DeleteAllPlacesSheet';
import { DisplaySection } from './DisplaySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const savedPlaceCount = useAppState((state) => state.savedPlaces.length);
  const [openSheet, setOpenSheet] = useState<'safety' | 'deleteAll' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const chevron = <Icon name="chevron-forward" size={18} color="textSecondary" />;

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <StorageNotice />
      <ListCard>
        <ListRow
          title={t('safety.title')}
          subtitle={t('settings.safetyHint')}
          leading={<Icon name="glasses-outline" size={24} color="accent" />}
          trailing={chevron}
          onPress={() => setOpenSheet('safety')}
        />
        <ListRow
          title={t('about.title')}
          subtitle={t('settings.aboutHint')}
          leading={<Icon name="information-circle-outline" size={24} color="accent" />}
          trailing={chevron}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <DisplaySection />
      <AlertSettingsSection />
      <Section title={t('settings.privacy')}>
        <ListCard>
          <UsageReportSwitch />
          <ListRow
            title={t('settings.deleteAll.title')}
            titleColor="danger"
            subtitle={t('settings.deleteAll.savedCount', { count: savedPlaceCount })}
            onPress={() => setOpenSheet('deleteAll')}
          />
        </ListCard>
      </Section>
      {openSheet === 'safety' && <SafetySheet title={t('safety.title')} onClose={closeSheet} />}
      {openSheet === 'deleteAll' && <DeleteAllPlacesSheet onClose={closeSheet} />}
    </Screen>
  );
}
