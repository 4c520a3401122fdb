import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import Badge from "../../../Components/Badge/Badge";
import IconButton from "../../../Components/IconButton/IconButton";
import MemberRow from "../../../Components/MemberRow/MemberRow";
import { useMe } from "../../../Hooks/Shared/useMe";
import { useTheme } from "../../../Theme/theme";
import { formatDistinctName } from "../../../Utils/names";
import { isGroupAdmin } from "../../../Utils/permissions";
import MemberActionsSheet from "./MemberActionsSheet";

const isAdmin = (member) => member.role === "admin";

/**
 * Member rows with admin badges and, for an admin, a menu. `members` has the viewer first, then
 * the admins. The caller renders `overlays` once, outside any virtualized list.
 */
export function useMemberRows(group, membersByName) {
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const viewerId = useMe().id;
  const [menu, setMenu] = useState(null);

  const members = useMemo(() => {
    const getPriority = (member) => (member.userId === viewerId ? 2 : Number(isAdmin(member)));
    return [...(membersByName ?? [])].sort(
      (first, second) => getPriority(second) - getPriority(first),
    );
  }, [membersByName, viewerId]);
  const hasSeveralAdmins = members.filter(isAdmin).length > 1;

  function renderMember(member) {
    const isViewer = member.userId === viewerId;
    const hasMenu = isGroupAdmin(group) && (!isViewer || hasSeveralAdmins);
    return (
      <MemberRow
        key={member.userId}
        member={member}
        isViewer={isViewer}
        onPress={() => navigation.navigate("Member", { groupId: group.id, userId: member.userId })}
        trailing={
          <>
            {isAdmin(member) && <Badge label="Admin" />}
            {hasMenu && (
              <IconButton
                icon="dots-horizontal"
                label={`Manage ${formatDistinctName(member)}`}
                variant="plain"
                onPress={() => setMenu({ member, visible: true })}
                style={{ marginHorizontal: -spacing.sm }}
              />
            )}
          </>
        }
      />
    );
  }

  const overlays = menu && (
    <MemberActionsSheet
      {...menu}
      group={group}
      onClose={() => setMenu({ ...menu, visible: false })}
    />
  );

  return { members, renderMember, overlays };
}
