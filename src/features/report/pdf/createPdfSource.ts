import { getReportFileName, type Report } from '@/domain/report';
import type { PdfSource } from '@/services/report-export/ReportExporter';
import { formatReport } from '../formatReport';
import { renderReportHtml } from './renderReportHtml';
import { REPORT_FONTS } from './reportStylesheet';

export function createPdfSource(report: Report): PdfSource {
  return {
    fileName: getReportFileName(report),
    html: renderReportHtml(formatReport(report)),
    fonts: REPORT_FONTS,
  };
}
