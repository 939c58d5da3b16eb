import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/design-system';
import type { LessonStatus } from '@/domain/lesson';

const STATUS_APPEARANCES = {
  draft: { icon: Pencil, tone: 'neutral' },
  taught: { icon: Check, tone: 'primary' },
  reflected: { icon: CheckCheck, tone: 'success' },
} as const;

interface StatusBadgeProps {
  status: LessonStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
