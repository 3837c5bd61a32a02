export * from './ChoiceField';
export * from './FieldFrame';
export * from './fieldProps';
export * from './TextField';
