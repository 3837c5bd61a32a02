export * from './date';
export * from './formatter';
export * from './quantity';
