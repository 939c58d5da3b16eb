export { RunBanner } from './components/RunBanner';
export { RunSupervisor } from './components/RunSupervisor';
export { StartLessonButton } from './components/StartLessonButton';
export { TeachSection } from './components/TeachSection';
export * from './navigation';
