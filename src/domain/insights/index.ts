export * from './createInsights';
export * from './getEngagementTrend';
export * from './insightTotals';
