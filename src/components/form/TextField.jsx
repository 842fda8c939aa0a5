import { Field } from './Field';
import { TextBox } from './TextBox';

export function TextField({ label, counter, hint, error, ...inputProps }) {
  return (
    <Field label={label} counter={counter} hint={hint} error={error}>
      <TextBox label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
