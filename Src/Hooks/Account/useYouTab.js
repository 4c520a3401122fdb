import { useGetGroupsQuery } from "../../Services/groupService";
import { useGetMeQuery } from "../../Services/profileService";
import { useAdapters } from "../Shared/useAdapters";
import { useMe } from "../Shared/useMe";
import { useScreenQuery } from "../Shared/useScreenQuery";

export function useYouTab() {
  const { device } = useAdapters();
  const profileQuery = useScreenQuery(useGetMeQuery());
  const groupsQuery = useScreenQuery(useGetGroupsQuery());

  return {
    me: useMe(),
    groupsQuery,
    appVersion: device.getAppVersion(),
    isRefreshing: profileQuery.isRefreshing || groupsQuery.isRefreshing,
    refresh: () => Promise.all([profileQuery.refresh(), groupsQuery.refresh()]),
  };
}
