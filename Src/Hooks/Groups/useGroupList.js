import { useGetGroupsQuery } from "../../Services/groupService";

const NO_GROUPS = [];

/** Returns the viewer's groups from the cache, or none until they have loaded. */
export function useGroupList() {
  return useGetGroupsQuery().data?.items ?? NO_GROUPS;
}
