import { useFormik } from "formik";
import { object } from "yup";

import { useToast } from "../../Components/Toast/Toast";
import { groupNameSchema } from "../../Utils/validation";
import { useGroupUpdate } from "./useGroupSettings";

const GROUP_NAME_FORM_SCHEMA = object({ name: groupNameSchema });

/** A Formik form that renames the group. `status` holds the error of a failed save. */
export function useGroupNameForm(group, onSaved) {
  const updateGroup = useGroupUpdate(group.id);
  const { showToast } = useToast();

  return useFormik({
    initialValues: { name: group.name },
    validationSchema: GROUP_NAME_FORM_SCHEMA,
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      try {
        await updateGroup(GROUP_NAME_FORM_SCHEMA.cast(values));
        showToast("Group renamed");
        onSaved();
      } catch (error) {
        setStatus(error);
      }
    },
  });
}
