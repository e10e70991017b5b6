import { checkName } from '@fitness-benchmark-tracker/rules';
import TextField from '../../components/TextField';
import { checkedBy, useField } from '../../utils/useField';

export const useNameField = (user) => useField(user.name ?? '', checkedBy(checkName));

const NameField = ({ field, ...props }) => (
  <TextField
    label="Your name"
    hint="As your coaches know you"
    autoCapitalize="words"
    autoComplete="name"
    {...field.input}
    {...props}
  />
);

export default NameField;
