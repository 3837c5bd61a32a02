export * from './keyValueStorage';
export * from './tableStore';
export * from './valueStore';
