import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { prefetchFeed } from "../../Services/giftCache";
import { useGetGroupsQuery } from "../../Services/groupService";
import { useScreenQuery } from "../Shared/useScreenQuery";

/** The Groups tab's query. While the tab is focused, it also brings each feed's cache up to date. */
export function useGroupsTab() {
  const dispatch = useDispatch();
  const query = useScreenQuery(useGetGroupsQuery());
  const groups = query.data?.items;
  const { isOffline } = query;

  useFocusEffect(
    useCallback(() => {
      let isCancelled = isOffline;

      async function prefetchFeeds() {
        for (const group of groups ?? []) {
          if (isCancelled) return;
          await dispatch(prefetchFeed(group));
        }
      }

      prefetchFeeds();
      return () => {
        isCancelled = true;
      };
    }, [dispatch, groups, isOffline]),
  );

  return query;
}
