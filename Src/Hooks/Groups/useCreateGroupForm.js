import { useState } from "react";
import { useDispatch } from "react-redux";

import {
  upsertCachedGroup,
  useCreateGroupMutation,
  useGetGroupsQuery,
} from "../../Services/groupService";
import { isUnanswered } from "../../Utils/errors";
import { groupNameSchema } from "../../Utils/validation";
import { useAdapters } from "../Shared/useAdapters";
import { useTextForm } from "../Shared/useTextForm";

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
    const { items } = await groupsQuery.refetch().unwrap();
    return items.find(
      (group) => group.name === name && !initialGroups.some(({ id }) => id === group.id),
    );
  }

  const form = useTextForm({
    schema: groupNameSchema,
    async save(name) {
      const group =
        (await findCommittedGroup(name)) ?? (await createGroup({ name, timeZone }).unwrap());
      await dispatch(upsertCachedGroup(group));
      onCreated(group);
    },
  });

  return { ...form, timeZone };
}
