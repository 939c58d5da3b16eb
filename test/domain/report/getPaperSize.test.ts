import { getPaperSize } from '@/domain/report';

it.each(['US', 'CA', 'MX', 'PH'])('uses US Letter in %s', (regionCode) => {
  expect(getPaperSize(regionCode)).toEqual({ widthPt: 612, heightPt: 792 });
});

it.each(['GB', 'AU', 'BR', null])('uses A4 in %s', (regionCode) => {
  expect(getPaperSize(regionCode)).toEqual({ widthPt: 595, heightPt: 842 });
});
