import type { ReportExporter } from '@/services/report-export/ReportExporter';

export class BrowserReportExporter implements ReportExporter {
  clearCache(): Promise<void> {
    return Promise.resolve();
  }
}
