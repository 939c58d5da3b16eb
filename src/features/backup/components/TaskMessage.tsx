import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { EmptyState, useAnnouncement } from '@/design-system';

interface TaskMessageProps {
  icon: LucideIcon;
  tone: 'success' | 'danger';
  title: string;
  message: string;
}

/** The outcome of a backup or restore. The screen reader speaks it when it appears. */
export function TaskMessage({ icon, tone, title, message }: TaskMessageProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return <EmptyState icon={icon} tone={tone} title={title} message={message} />;
}
