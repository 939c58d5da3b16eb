export { PlanActions } from './components/PlanActions';
export { PlanTotal } from './components/PlanTotal';
export { SegmentList, type SegmentListHandle } from './components/SegmentList';
export * from './navigation';
