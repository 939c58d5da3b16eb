export * from './barrier';
export * from './getLessonStatistics';
export * from './getTimeComparison';
export * from './rating';
