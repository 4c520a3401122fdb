import TextField from "../../../Components/TextField/TextField";
import { formatLengthCounter } from "../../../Utils/text";
import { LIMITS } from "../../../Utils/validation";

const COUNTER_THRESHOLD = 30;

/** `form` is the result of `useDisplayNameForm`. */
export default function DisplayNameField({ form, ...fieldProps }) {
  const hasCounter = form.text.length >= COUNTER_THRESHOLD;

  return (
    <TextField
      label="Your name"
      placeholder="First and last name"
      value={form.text}
      error={form.errorMessage}
      counter={hasCounter && formatLengthCounter(form.text, LIMITS.displayName.max)}
      onChangeText={form.changeText}
      onSubmitEditing={form.submit}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
