import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/design-system';
import type { Intent } from '@/domain/lesson';
import { getIntentAppearance } from './intentAppearance';

interface IntentChipProps {
  intent: Intent | null;
}

export function IntentChip({ intent }: IntentChipProps): ReactElement {
  const { t } = useTranslation();
  const { tint } = getIntentAppearance(intent);
  return <Badge label={t(`common.intent.${intent ?? 'none'}`)} tint={tint} />;
}
