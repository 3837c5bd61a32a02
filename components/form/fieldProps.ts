import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Fields take `control` as a prop because a form's context does not reach into a sheet's portal. */
export interface FieldProps<Draft extends FieldValues, Output, Value> {
  control: Control<Draft, unknown, Output>;
  name: FieldPathByValue<Draft, Value>;
  label: string;
  hint?: string;
}
