// The functions that use no outside service. The release entry and the dev entry both export them.
// The options apply only to functions that are defined after them, so their import comes first.
import './globalOptions';

export * from './auth';
export * from './portfolio';
export * from './photos';
export * from './notifications';
export * from './events';
export * from './marketplace';
export * from './favorites';
export * from './messages';
export * from './dealers';
export * from './community';
export * from './admin';
export * from './account';
export * from './csv';
export * from './sales';
