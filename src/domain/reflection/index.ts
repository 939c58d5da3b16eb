export * from './barrier';
export * from './getLessonStatistics';
export * from './getTimeComparison';
export * from './rating';
export * from './segmentCoverage';
