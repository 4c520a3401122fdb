import { useUpdateMeMutation } from "../../Services/profileService";
import { normalizeText } from "../../Utils/text";
import { displayNameSchema } from "../../Utils/validation";
import { useMe } from "../Shared/useMe";
import { useTextForm } from "../Shared/useTextForm";

export function useDisplayNameForm() {
  const me = useMe();
  const [updateMe] = useUpdateMeMutation();
  const savedName = me.needsDisplayName ? "" : me.displayName;
  const form = useTextForm({
    schema: displayNameSchema,
    initialText: savedName,
    validatesWhileTyping: true,
    save: (displayName) => updateMe({ displayName }).unwrap(),
  });

  return { ...form, hasUnsavedChange: !form.isSaved && normalizeText(form.text) !== savedName };
}
