import { useFormik } from "formik";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { object } from "yup";

import {
  upsertCachedGroup,
  useCreateGroupMutation,
  useGetGroupsQuery,
} from "../../Services/groupService";
import { isUnanswered } from "../../Utils/errors";
import { groupNameSchema } from "../../Utils/validation";
import { useAdapters } from "../Shared/useAdapters";

const FORM_SCHEMA = object({ name: groupNameSchema });

export function useCreateGroupForm(onCreated) {
  const dispatch = useDispatch();
  const { device } = useAdapters();
  const groupsQuery = useGetGroupsQuery();
  const [initialGroups] = useState(groupsQuery.data?.items ?? []);
  const [createGroup, { error }] = useCreateGroupMutation();
  const timeZone = device.getTimeZone();

  /** A call that got no response may have committed, and a retry must not create a second group. */
  async function findCommittedGroup(name) {
    if (!isUnanswered(error)) return undefined;
    const { data } = await groupsQuery.refetch();
    return data?.items.find(
      (group) => group.name === name && !initialGroups.some(({ id }) => id === group.id),
    );
  }

  const formik = useFormik({
    initialValues: { name: "" },
    validationSchema: FORM_SCHEMA,
    async onSubmit(values) {
      const { name } = FORM_SCHEMA.cast(values);
      const group =
        (await findCommittedGroup(name)) ?? (await createGroup({ name, timeZone })).data;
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
    error: formik.isSubmitting ? undefined : error,
    timeZone,
  };
}
