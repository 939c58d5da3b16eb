/** Whole points (1/72 inch): expo-print takes integers on Android. */
export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const US_LETTER: PaperSize = { widthPt: 612, heightPt: 792 };

/** ISO 3166-1 codes of the regions that use US Letter paper. */
const US_LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && US_LETTER_REGIONS.has(regionCode) ? US_LETTER : A4;
}
