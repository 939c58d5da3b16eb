import type { ComponentType } from 'react';
import type { CalendarDate } from '@/domain/time';
import type { ChimePlayer } from './audio/ChimePlayer';
import type { Database } from './database/Database';
import type { BackupFileStore } from './files/BackupFileStore';
import type { LocalModel } from './local-model/LocalModel';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { ReportExporter } from './report-export/ReportExporter';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices {
  database: Database;
  localModel: LocalModel;
  chimePlayer: ChimePlayer;
  notificationScheduler: NotificationScheduler;
  reportExporter: ReportExporter;
  backupFileStore: BackupFileStore;
  DatePicker: ComponentType<DatePickerProps>;
}
