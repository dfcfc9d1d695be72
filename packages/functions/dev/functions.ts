// The same functions as the release entry, with a fake passed in for each outside service.
export * from '../src/commonFunctions';
export * from './membership';
export * from './markets';
export * from './news';
export * from './ai';
