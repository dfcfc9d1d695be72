// The release entry. Each feature listed after the common functions constructs its real service adapter.
export * from './commonFunctions';
export * from './membership';
export * from './markets';
export * from './news';
export * from './ai';
