export * from './page';
export * from './PrintoutButtons';
