export * from './accounts';
export * from './briefings';
export * from './churches';
export * from './records';
export * from './students';
