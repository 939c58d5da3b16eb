import {
  appendStyleRules,
  createFontFaceRules,
  createPageRule,
  getDevicePaperSize,
} from '@/services/report-export/printStyles';
import type {
  PdfSource,
  ReportExporter,
  SaveResult,
} from '@/services/report-export/ReportExporter';
import { Asset } from 'expo-asset';
import { getDevOptions } from '../devOptions';

async function readAssetAsBase64(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** A page cannot write a PDF, so Share opens the HTML that a phone prints, and Save downloads it. */
export class BrowserReportExporter implements ReportExporter {
  private fileName = '';
  private fileUri = '';

  async createPdf({ fileName, html, fonts }: PdfSource): Promise<string> {
    if (getDevOptions().fail === 'writes') throw new Error('Simulated failure: fail=writes');
    await this.clearCache();
    const fontFaceRules = await createFontFaceRules(fonts, readAssetAsBase64);
    const content = appendStyleRules(html, [
      ...fontFaceRules,
      createPageRule(getDevicePaperSize()),
    ]);
    this.fileName = `${fileName}.html`;
    this.fileUri = URL.createObjectURL(new Blob([content], { type: 'text/html' }));
    return this.fileUri;
  }

  sharePdf(fileUri: string): Promise<void> {
    window.open(fileUri);
    return Promise.resolve();
  }

  savePdf(fileUri: string): Promise<SaveResult> {
    Object.assign(document.createElement('a'), { href: fileUri, download: this.fileName }).click();
    return Promise.resolve('saved');
  }

  clearCache(): Promise<void> {
    URL.revokeObjectURL(this.fileUri);
    return Promise.resolve();
  }
}
