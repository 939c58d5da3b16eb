export * from './getLessonStatus';
export * from './lesson';
export * from './lessonDocument';
export * from './lessonSummary';
export type * from './planDestination';
export * from './planMinutes';
export * from './segment';
export * from './segmentForm';
