import type { ReportExporter } from '@/services/report-export/ReportExporter';

export class FakeReportExporter implements ReportExporter {
  clearCache = jest.fn(async () => {});
}
