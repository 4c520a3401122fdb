import { useToast } from "../../Components/Toast/Toast";
import { groupNameSchema } from "../../Utils/validation";
import { useTextForm } from "../Shared/useTextForm";
import { useGroupUpdate } from "./useGroupSettings";

export function useGroupNameForm(group, onSaved) {
  const updateGroup = useGroupUpdate(group.id);
  const { showToast } = useToast();

  return useTextForm({
    schema: groupNameSchema,
    initialText: group.name,
    async save(name) {
      await updateGroup({ name });
      showToast("Group renamed");
      onSaved();
    },
  });
}
