import TextField from "../../Components/TextField/TextField";
import { countCodePoints, normalizeText } from "../../Utils/text";
import { LIMITS } from "../../Utils/validation";

const COUNTER_THRESHOLD = 30;

/** `form` is the result of `useDisplayNameForm`. */
export default function DisplayNameField({ form, ...fieldProps }) {
  const length = countCodePoints(normalizeText(form.displayName));

  return (
    <TextField
      label="Your name"
      placeholder="First and last name"
      value={form.displayName}
      error={form.errorMessage}
      counter={length >= COUNTER_THRESHOLD ? `${length} / ${LIMITS.displayName.max}` : undefined}
      onChangeText={form.changeDisplayName}
      onSubmitEditing={form.submitForm}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
