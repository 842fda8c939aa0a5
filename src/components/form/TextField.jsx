import { Field } from './Field';
import { TextBox } from './TextBox';

export function TextField({ label, hint, error, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
