export * from './createReport';
export * from './getPaperSize';
export * from './getReportFileName';
