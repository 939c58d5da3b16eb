import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DeviceReportExporter } from '@/services/report-export/DeviceReportExporter';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'GB' }]) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exporter = new DeviceReportExporter();
const outputDirectory = new Directory(Paths.cache, 'reports');
const printedFile = new File(Paths.cache, 'printed.pdf');
const fontFile = new File(Paths.cache, 'font.ttf');

function createPdf(fileName = 'report.pdf') {
  return exporter.createPdf({
    fileName,
    html: '<html><head></head><body>Report</body></html>',
    fonts: [{ family: 'Nunito', weight: 600, assetId: 1 }],
  });
}

function getPrintOptions() {
  return jest.mocked(printToFileAsync).mock.lastCall[0];
}

beforeEach(() => {
  fontFile.write('font');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: fontFile.uri }) } as Asset);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    printedFile.write('%PDF');
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

it('moves the printed file to its name in the cache', async () => {
  const fileUri = await createPdf('Fractions.pdf');

  expect(fileUri).toBe(`${outputDirectory.uri}/Fractions.pdf`);
  expect(printedFile.exists).toBe(false);
});

it('embeds the fonts in the head of the document', async () => {
  await createPdf();

  expect(getPrintOptions().html).toMatch(/url\(data:font\/ttf;base64,Zm9udA==\).*<\/head>/s);
});

it("prints on the paper of the device's region", async () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode: 'US' }]);

  await createPdf();

  expect(getPrintOptions()).toMatchObject({ width: 612, height: 792 });
});

it('keeps only the latest export', async () => {
  await createPdf('first.pdf');

  await createPdf('second.pdf');

  expect(outputDirectory.list().map(({ name }) => name)).toEqual(['second.pdf']);
});

it('clears the cache', async () => {
  await createPdf();

  await exporter.clearCache();

  expect(outputDirectory.exists).toBe(false);
});

it('shares the file as a PDF', async () => {
  const fileUri = await createPdf();

  await exporter.sharePdf(fileUri);

  expect(shareAsync).toHaveBeenCalledWith(fileUri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

if (Platform.OS === 'ios') {
  it('sets the margins through the print options alone', async () => {
    await createPdf();

    expect(getPrintOptions().margins).toEqual({ top: 40, right: 40, bottom: 40, left: 40 });
    expect(getPrintOptions().html).not.toContain('@page');
  });

  it('saves through the share sheet', async () => {
    const result = await exporter.savePdf(await createPdf());

    expect(result).toBe('unknown');
    expect(shareAsync).toHaveBeenCalled();
  });
} else {
  it('sets the margins through a page rule', async () => {
    await createPdf();

    expect(getPrintOptions().html).toContain('@page { size: 595pt 842pt; margin: 40pt; }');
  });

  it('saves to a picked directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

    const result = await exporter.savePdf(await createPdf());

    expect(result).toBe('saved');
    expect(await new File(Paths.document, 'report.pdf').text()).toBe('%PDF');
  });
}
