import SaveErrorNotice from "../../Components/SaveErrorNotice/SaveErrorNotice";
import TextField from "../../Components/TextField/TextField";
import { useGroupNameForm } from "../../Hooks/Groups/useGroupNameForm";
import OnlineButton from "../Shared/OnlineButton/OnlineButton";

export default function RenameForm({ group, onSaved }) {
  const form = useGroupNameForm(group, onSaved);

  return (
    <>
      <TextField
        label="Group name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submit}
        error={form.validationMessage}
      />
      <SaveErrorNotice error={form.error} onRetry={form.submit} />
      <OnlineButton label="Save name" loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
