import Button from "../../Components/Button/Button";
import SaveErrorNotice from "../../Components/SaveErrorNotice/SaveErrorNotice";
import TextField from "../../Components/TextField/TextField";
import { useGroupNameForm } from "../../Hooks/Groups/useGroupNameForm";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";

export default function RenameForm({ group, onSaved }) {
  const form = useGroupNameForm(group, onSaved);
  const isOnline = useIsOnline();

  return (
    <>
      <TextField
        label="Group name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={form.values.name}
        onChangeText={form.handleChange("name")}
        onSubmitEditing={form.submitForm}
        error={form.touched.name && form.errors.name}
      />
      <SaveErrorNotice error={form.status} onRetry={form.submitForm} />
      <Button
        label={isOnline ? "Save name" : "Needs a connection"}
        disabled={!isOnline}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
