export interface ReportExporter {
  /** Deletes every exported PDF from the app's cache. */
  clearCache(): Promise<void>;
}
