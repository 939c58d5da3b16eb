import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Report } from '@/domain/report';
import type { SaveResult } from '@/services/report-export/ReportExporter';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '@/state/navigation';
import { createPdfSource } from '../pdf/createPdfSource';

type ExportAction = 'share' | 'save';

interface ReportExport {
  /** Does nothing while an export is pending. */
  exportReport: (action: ExportAction) => void;
  pendingAction: ExportAction | null;
  failedAction: ExportAction | null;
  isSaved: boolean;
}

const mutationKey = ['reportExport'];

export function useReportExport(report: Report): ReportExport {
  const { reportExporter } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();

  async function runExport(input: { action: ExportAction; report: Report }): Promise<SaveResult> {
    const fileUri = await reportExporter.createPdf(createPdfSource(input.report));
    // Leaving the preview while the PDF is rendering cancels the export.
    if (!navigation.isFocused()) return 'cancelled';
    if (input.action === 'save') return reportExporter.savePdf(fileUri);
    await reportExporter.sharePdf(fileUri);
    return 'unknown';
  }

  const mutation = useMutation({ mutationKey, mutationFn: runExport });

  function exportReport(action: ExportAction): void {
    // `isPending` lags by one render, so it would admit the second tap of a double tap.
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate({ action, report });
  }

  return {
    exportReport,
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    failedAction: mutation.isError ? mutation.variables.action : null,
    isSaved: mutation.data === 'saved' && mutation.variables?.report === report,
  };
}
