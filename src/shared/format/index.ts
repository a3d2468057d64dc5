export * from './alarms';
export * from './metrics';
export * from './numbers';
export * from './setting-changes';
export * from './settings';
export * from './teaching-ranges';
