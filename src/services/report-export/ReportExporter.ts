export interface PdfFont {
  family: string;
  weight: number;
  /** The module id of a bundled TrueType file. */
  assetId: number;
}

export interface PdfSource {
  fileName: string;
  /** A complete HTML document. The exporter adds `fonts` and the page setup to its head. */
  html: string;
  fonts: readonly PdfFont[];
}

/** `unknown` is the result of a share sheet, which does not report what the user chose. */
export type SaveResult = 'saved' | 'cancelled' | 'unknown';

export interface ReportExporter {
  /** Writes a PDF to the app's cache, replacing earlier exports, and resolves to its URI. */
  createPdf(source: PdfSource): Promise<string>;
  /** Opens the system share sheet. Cancelling it is not an error. */
  sharePdf(fileUri: string): Promise<void>;
  /** Lets the user store a copy outside the app. Cancelling is not an error. */
  savePdf(fileUri: string): Promise<SaveResult>;
  /** Deletes every exported PDF from the app's cache. */
  clearCache(): Promise<void>;
}
