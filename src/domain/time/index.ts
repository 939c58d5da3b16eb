export * from './calendarDate';
export * from './duration';
