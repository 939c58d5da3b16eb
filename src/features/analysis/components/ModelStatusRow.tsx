import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, ListRow, spacing, Stack, Text } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useModelAvailability } from '@/state/useModelAvailability';

/** One child of a `ListGroup`: the model's name and status, and the phones that have a model. */
export function ModelStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { localModel } = useServices();
  const availability = useModelAvailability();
  return (
    <Stack style={styles.container}>
      <ListRow icon={Sparkles} title={t('analysis.model.title')} description={localModel.name} />
      <Stack gap="sm" align="flex-start">
        <Badge
          tone={availability === 'available' ? 'success' : 'neutral'}
          label={t(`analysis.model.status.${availability}`)}
        />
        <Text variant="caption" color="textSecondary">
          {t('analysis.model.supportedPhones')}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
