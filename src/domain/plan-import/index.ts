export type { ParsedSegment } from './applySegmentLimits';
export * from './parsePlanText';
