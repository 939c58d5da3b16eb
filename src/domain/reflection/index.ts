export * from './barrier';
export * from './checkedSegment';
export * from './getLessonStatistics';
export * from './getTimeComparison';
export * from './quickChecks';
export * from './rating';
export * from './segmentCoverage';
