export * from './accounts';
export * from './briefings';
export * from './changes';
export * from './churches';
export * from './history';
export * from './records';
export * from './students';
