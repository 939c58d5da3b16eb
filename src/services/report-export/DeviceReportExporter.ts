import type { ReportExporter } from './ReportExporter';

export class DeviceReportExporter implements ReportExporter {
  clearCache(): Promise<never> {
    return Promise.reject(new Error('clearCache is not implemented'));
  }
}
