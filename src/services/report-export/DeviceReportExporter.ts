import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { saveFileToDirectory } from '../files/saveFileToDirectory';
import {
  appendStyleRules,
  createFontFaceRules,
  createPageRule,
  getDevicePaperSize,
  PAGE_MARGIN_PT,
} from './printStyles';
import type { PdfSource, ReportExporter, SaveResult } from './ReportExporter';

const PDF_MIME_TYPE = 'application/pdf';
const PDF_UTI = 'com.adobe.pdf';

/** Android's WebView otherwise applies the system font scale to the printed text. */
const TEXT_ZOOM_PERCENT = 100;

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'reports');
}

/** `downloadAsync` copies a bundled asset to a readable file. It makes no request in a release. */
async function readAssetAsBase64(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`assetId ${assetId} has no localUri`);
  return new File(localUri).base64();
}

async function printToFile({ html, fonts }: PdfSource): Promise<File> {
  const paperSize = getDevicePaperSize();
  const fontFaceRules = await createFontFaceRules(fonts, readAssetAsBase64);
  // Android takes its margins from `@page`, and iOS from the `margins` option.
  const pageRules = Platform.OS === 'android' ? [createPageRule(paperSize)] : [];
  const { uri } = await printToFileAsync({
    html: appendStyleRules(html, [...fontFaceRules, ...pageRules]),
    width: paperSize.widthPt,
    height: paperSize.heightPt,
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    textZoom: TEXT_ZOOM_PERCENT,
  });
  return new File(uri);
}

export class DeviceReportExporter implements ReportExporter {
  async createPdf(source: PdfSource): Promise<string> {
    // An Android app can read a shared file after `shareAsync` resolves, so it is kept until now.
    await this.clearCache();
    const outputDirectory = getOutputDirectory();
    outputDirectory.create();
    const file = await printToFile(source);
    await file.move(outputDirectory);
    file.rename(source.fileName);
    return file.uri;
  }

  sharePdf(fileUri: string): Promise<void> {
    return shareAsync(fileUri, { mimeType: PDF_MIME_TYPE, UTI: PDF_UTI });
  }

  async savePdf(fileUri: string): Promise<SaveResult> {
    if (Platform.OS === 'android') return saveFileToDirectory(new File(fileUri), PDF_MIME_TYPE);
    // On iOS, Save to Files is an action of the share sheet.
    await this.sharePdf(fileUri);
    return 'unknown';
  }

  clearCache(): Promise<void> {
    const outputDirectory = getOutputDirectory();
    if (outputDirectory.exists) outputDirectory.delete();
    return Promise.resolve();
  }
}
