import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MutationErrorNotice } from '@/components/MutationErrorNotice';
import {
  ListGroup,
  ListRow,
  PageTitle,
  Screen,
  ScreenScrollView,
  spacing,
  Stack,
} from '@/design-system';
import { ModelStatusRow } from '@/features/analysis';
import { BackupGroup } from '@/features/backup';
import { useAppNavigation } from '@/state/navigation';
import { useSettings, useSettingsMutation } from '@/state/useSettings';
import { APP_VERSION } from '../appVersion';
import { AppearanceGroup } from '../components/AppearanceGroup';
import { ChimeGroup } from '../components/ChimeGroup';
import { DeleteAllDataGroup } from '../components/DeleteAllDataGroup';
import { TeachingGroup } from '../components/TeachingGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const mutation = useSettingsMutation();
  return (
    <Screen>
      <Stack gap="md" style={styles.header}>
        <PageTitle overline={t('common.appName')} title={t('common.tabs.settings')} />
        <MutationErrorNotice mutation={mutation} />
      </Stack>
      <ScreenScrollView>
        <Stack gap="xl">
          <ChimeGroup settings={settings} onChange={mutation.mutate} />
          <TeachingGroup settings={settings} onChange={mutation.mutate} />
          <AppearanceGroup settings={settings} onChange={mutation.mutate} />
          <BackupGroup />
          <ListGroup title={t('settings.appGroupTitle')}>
            <ModelStatusRow />
            <ListRow
              icon={Info}
              title={t('settings.about.rowTitle')}
              description={t('settings.about.version', { version: APP_VERSION })}
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
          <DeleteAllDataGroup />
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
