import { useGetGroupsQuery } from "../../Services/groupService";

/** Selects one group from the cached list. `group` is undefined when the viewer is not a member. */
export function useGroup(groupId) {
  const { group, isFetching, error, refetch } = useGetGroupsQuery(undefined, {
    selectFromResult: (result) => {
      const selectedGroup = result.data?.items.find(({ id }) => id === groupId);
      // A refetch of the list re-renders the caller only while its group is missing.
      return selectedGroup
        ? { group: selectedGroup }
        : { isFetching: result.isLoading || result.isFetching, error: result.error };
    },
  });
  return { group, isLoading: Boolean(isFetching), error: isFetching ? undefined : error, refetch };
}
