export * from './edit';
export * from './kind';
export * from './merge';
export * from './protocol';
export * from './stamp';
