export * from './navigation';
export { LessonListScreen } from './screens/LessonListScreen';
