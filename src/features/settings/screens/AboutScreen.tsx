import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppMark } from '@/components/AppMark';
import {
  Badge,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  spacing,
  Stack,
  Text,
  TopBar,
} from '@/design-system';
import { UDL_CITATION } from '@/domain/udl';
import { useAppNavigation } from '@/state/navigation';
import { APP_VERSION } from '../appVersion';

const MARK_WIDTH = 132;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TopBar title={t('settings.about.title')} onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        <Stack gap="xl">
          <Stack gap="sm" align="center">
            <AppMark width={MARK_WIDTH} />
            <Text variant="title" role="heading" align="center">
              {t('common.appName')}
            </Text>
            <Text color="textSecondary" align="center">
              {t('settings.about.tagline')}
            </Text>
            <Badge tone="primary" label={t('settings.about.version', { version: APP_VERSION })} />
          </Stack>
          <ListGroup title={t('settings.about.privacyGroupTitle')}>
            <ListRow
              icon={Lock}
              title={t('settings.about.privacyTitle')}
              description={t('settings.about.privacy')}
            />
          </ListGroup>
          <ListGroup title={t('settings.about.guidelinesGroupTitle')}>
            <ListRow
              icon={Compass}
              title={t('settings.about.guidelinesTitle')}
              description={UDL_CITATION}
            />
            <Stack gap="sm" style={styles.attribution}>
              <Text variant="caption" color="textSecondary">
                {`${t('guidelines.attribution.authorship')} ${t('guidelines.attribution.terminology')}`}
              </Text>
              <Text variant="caption" weight="bold">
                {t('common.castDisclaimer')}
              </Text>
            </Stack>
          </ListGroup>
          <ListGroup title={t('settings.about.creditsGroupTitle')}>
            <ListRow
              icon={Type}
              title={t('settings.about.fontTitle')}
              description={t('settings.about.fontCredit')}
            />
            <ListRow
              icon={Shapes}
              title={t('settings.about.iconsTitle')}
              description={t('settings.about.iconsCredit')}
            />
          </ListGroup>
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingVertical: spacing.md },
});
