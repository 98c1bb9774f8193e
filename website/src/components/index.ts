export * from './Button';
export * from './Field';
export * from './Form';
export * from './Layout';
export * from './Notice';
export * from './Page';
export * from './Wrappable';
