// The columns of the tables that services use. Their keys and indexes are in backend/migrations.
export * from './accounts';
export * from './briefings';
export * from './churches';
export * from './records';
export * from './students';
