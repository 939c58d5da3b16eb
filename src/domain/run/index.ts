export * from './applyRunCommand';
export * from './getRunProgress';
export * from './runRecords';
export {
  createRunState,
  getAllottedMs,
  getCurrentSegment,
  getElapsedMs,
  type RunSegment,
  type RunState,
} from './runState';
export { applyDueTransitions, getBoundaryAtMs, getTransitionAtMs } from './transitions';
