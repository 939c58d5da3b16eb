import { registerApp } from '@/app/registerApp';
import { DeviceDatePicker } from '@/components/DeviceDatePicker';
import { DeviceChimePlayer } from '@/services/audio/DeviceChimePlayer';
import { Database } from '@/services/database/Database';
import { openDeviceConnection } from '@/services/database/openDeviceConnection';
import { DeviceBackupFileStore } from '@/services/files/DeviceBackupFileStore';
import { createDeviceLocalModel } from '@/services/local-model/createDeviceLocalModel';
import { DeviceNotificationScheduler } from '@/services/notifications/DeviceNotificationScheduler';
import { DeviceReportExporter } from '@/services/report-export/DeviceReportExporter';

registerApp({
  database: new Database(openDeviceConnection),
  localModel: createDeviceLocalModel(),
  chimePlayer: new DeviceChimePlayer(),
  notificationScheduler: new DeviceNotificationScheduler(),
  reportExporter: new DeviceReportExporter(),
  backupFileStore: new DeviceBackupFileStore(),
  DatePicker: DeviceDatePicker,
});
