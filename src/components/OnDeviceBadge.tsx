import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/design-system';

export function OnDeviceBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="success" icon={Lock} label={t('analysis.model.onDevice')} />;
}
