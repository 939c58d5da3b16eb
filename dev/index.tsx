import '@expo/metro-runtime';
import { registerApp } from '@/app/registerApp';
import { DeviceDatePicker } from '@/components/DeviceDatePicker';
import { DeviceBackupFileStore } from '@/services/files/DeviceBackupFileStore';
import { DeviceReportExporter } from '@/services/report-export/DeviceReportExporter';
import { Platform } from 'react-native';
import { BrowserBackupFileStore } from './browser/BrowserBackupFileStore';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { BrowserReportExporter } from './browser/BrowserReportExporter';
import { prepareBrowser } from './browser/prepareBrowser';
import { createDevRunServices } from './createDevRunServices';
import { DevDatabase } from './DevDatabase';
import { getDevOptions } from './devOptions';
import { FakeLocalModel } from './fakes/FakeLocalModel';

const isBrowser = Platform.OS === 'web';
if (isBrowser) prepareBrowser();

registerApp({
  ...createDevRunServices(),
  database: new DevDatabase(),
  localModel: new FakeLocalModel(getDevOptions().model),
  reportExporter: isBrowser ? new BrowserReportExporter() : new DeviceReportExporter(),
  backupFileStore: isBrowser ? new BrowserBackupFileStore() : new DeviceBackupFileStore(),
  DatePicker: isBrowser ? BrowserDatePicker : DeviceDatePicker,
});
