import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useRef } from "react";

import { useGetRequestQuery } from "../../Services/requestService";
import { useGroup } from "../Groups/useGroup";
import { useScreenQuery } from "../Shared/useScreenQuery";

/** Loads what the Give form starts from: its group and, with `requestId`, the request to pay. */
export function useGiveContext({ groupId, requestId }) {
  const navigation = useNavigation();
  const groupQuery = useGroup(groupId);
  const requestQuery = useScreenQuery(useGetRequestQuery(requestId ?? skipToken));
  const hasGroup = groupQuery.group !== undefined;
  const hadGroupRef = useRef(hasGroup);

  // The form's discard guard blocks the app-wide return to Groups; it unmounts with the group.
  useEffect(() => {
    if (hadGroupRef.current && !hasGroup) navigation.popTo("Tabs", { screen: "Groups" });
    hadGroupRef.current = hasGroup;
  }, [hasGroup, navigation]);

  return { groupQuery, requestQuery };
}
