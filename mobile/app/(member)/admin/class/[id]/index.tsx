export { default } from './[page]';
