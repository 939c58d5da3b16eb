import type {
  PdfSource,
  ReportExporter,
  SaveResult,
} from '@/services/report-export/ReportExporter';
import { getHtmlText } from '../support/getHtmlText';

export const FAKE_PDF_URI = 'file:///cache/reports/report.pdf';

export class FakeReportExporter implements ReportExporter {
  createPdf = jest.fn(async (_source: PdfSource) => FAKE_PDF_URI);
  sharePdf = jest.fn(async (_fileUri: string) => {});
  savePdf = jest.fn(async (_fileUri: string): Promise<SaveResult> => 'saved');
  clearCache = jest.fn(async () => {});

  getLastPdfText() {
    return getHtmlText(this.createPdf.mock.lastCall[0].html);
  }
}
