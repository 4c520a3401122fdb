import { useGetGroupsQuery } from "../../Services/groupService";

/** Returns the viewer's groups from the cache, or none until they have loaded. */
export function useGroupList() {
  return useGetGroupsQuery().data?.items ?? [];
}
