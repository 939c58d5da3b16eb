import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text } from '@/design-system';

interface MaterialsCardProps {
  materials: readonly string[];
}

export function MaterialsCard({ materials }: MaterialsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row gap="sm">
        <Icon icon={Paperclip} size={18} color="primary" />
        <Stack grow>
          <Text variant="item" role="heading">
            {t('teaching.materials')}
          </Text>
        </Stack>
        <Text variant="caption" color="textSecondary">
          {t('teaching.materialCount', { count: materials.length })}
        </Text>
      </Row>
      <Row gap="sm" wrap>
        {materials.map((material) => (
          <Badge key={material} label={material} />
        ))}
      </Row>
    </Card>
  );
}
