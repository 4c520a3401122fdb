import { useFormik } from "formik";
import { useDispatch } from "react-redux";
import { object } from "yup";

import { upsertCachedGroup, useCreateGroupMutation } from "../Services/groupService";
import { groupNameSchema } from "../Utils/validation";
import { useAdapters } from "./useAdapters";

const FORM_SCHEMA = object({ name: groupNameSchema });

export function useCreateGroupForm(onCreated) {
  const dispatch = useDispatch();
  const { device } = useAdapters();
  const [createGroup, { error }] = useCreateGroupMutation();
  const timeZone = device.getTimeZone();

  const formik = useFormik({
    initialValues: { name: "" },
    validationSchema: FORM_SCHEMA,
    async onSubmit(values) {
      const { data: group } = await createGroup({ ...FORM_SCHEMA.cast(values), timeZone });
      if (!group) return;
      dispatch(upsertCachedGroup(group));
      onCreated(group);
    },
  });

  return {
    name: formik.values.name,
    nameError: formik.submitCount > 0 ? formik.errors.name : undefined,
    setName: formik.handleChange("name"),
    submit: () => !formik.isSubmitting && formik.submitForm(),
    isSubmitting: formik.isSubmitting,
    error,
    timeZone,
  };
}
