import { type ReactElement, useState } from 'react';

import { AlertSettingsSection } from '@/components/alerts/AlertSettingsSection';
import { SafetyRulesSheet } from '@/components/firstLaunch/SafetyRulesSheet';
import { UsageReportSwitch } from '@/components/firstLaunch/UsageReportSwitch';
import { StorageNotice } from '@/components/places/StorageNotice';
import { ListCard } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useStorageStatus } from '@/hooks/useStorageStatus';
import { useUserData } from '@/hooks/useUserData';
import type { ScreenProps } from '@/services/navigation/routes';

import { DeleteAllPlacesSheet } from './DeleteAllPlacesSheet';
import { DisplaySection } from './DisplaySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useFormatter();
  const savedPlaceCount = useUserData((state) => state.savedPlaces.length);
  const { corruptCopyCount } = useStorageStatus();
  const hasDeletableData = savedPlaceCount > 0 || corruptCopyCount > 0;
  const [openSheet, setOpenSheet] = useState<'safety' | 'deleteAll' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <StorageNotice />
      <ListCard>
        <ListRow
          title={t('safety.title')}
          subtitle={t('settings.safetyHint')}
          leading={<Icon name="glasses-outline" size={24} color="accent" />}
          trailing={<Chevron />}
          onPress={() => setOpenSheet('safety')}
        />
        <ListRow
          title={t('about.title')}
          subtitle={t('settings.aboutHint')}
          leading={<Icon name="information-circle-outline" size={24} color="accent" />}
          trailing={<Chevron />}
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
            titleColor={hasDeletableData ? 'danger' : 'textSecondary'}
            subtitle={t('settings.deleteAll.savedCount', { count: savedPlaceCount })}
            onPress={hasDeletableData ? () => setOpenSheet('deleteAll') : undefined}
          />
        </ListCard>
      </Section>
      {openSheet === 'safety' && (
        <SafetyRulesSheet title={t('safety.title')} onClose={closeSheet} />
      )}
      {openSheet === 'deleteAll' && <DeleteAllPlacesSheet onClose={closeSheet} />}
    </Screen>
  );
}
