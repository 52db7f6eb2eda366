// The columns that services use. The rest, and all keys and indexes are in backend/migrations.
export * from './accounts';
export * from './briefings';
export * from './churches';
export * from './students';
