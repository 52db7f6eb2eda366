export * from './admin';
export * from './briefings';
export * from './common';
export * from './forms';
export * from './home';
export * from './records';
export * from './settings';
export * from './sign-up';
