import { useGetGroupsQuery } from "../../Services/groupService";
import { useMe } from "../Shared/useMe";
import { useScreenQuery } from "../Shared/useScreenQuery";

/** Everything on the card comes from the cache, so it also shows offline. */
export function useCard(groupId) {
  const me = useMe();
  const groupsQuery = useScreenQuery(useGetGroupsQuery());

  return { me, groupsQuery, giveUrl: `${me.publicUrl}/give/${groupId}/${me.id}` };
}
