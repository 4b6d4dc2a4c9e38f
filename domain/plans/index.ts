export * from './agenda';
export * from './calendarEntries';
export * from './dates';
export * from './editing';
export * from './occurrences';
export * from './records';
export * from './requests';
