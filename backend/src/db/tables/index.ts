export * from './accounts';
export * from './briefings';
export * from './churches';
export * from './rosters';
