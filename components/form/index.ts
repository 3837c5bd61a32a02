export * from './ChoiceField';
export * from './DateField';
export * from './FieldFrame';
export * from './fieldProps';
export * from './TextField';
export * from './TimeField';
