import Header from "../../Components/Header/Header";
import IconButton from "../../Components/IconButton/IconButton";
import { useGroupMembers } from "../../Hooks/Groups/useGroupQueries";
import { useInviteSheet } from "../../Hooks/Invites/useInviteSheet";
import { canInvite } from "../../Utils/permissions";
import { useMemberRows } from "../Shared/MemberActions/useMemberRows";
import MemberListScreen from "../Shared/MemberListScreen/MemberListScreen";
import { withGroup } from "../Shared/withGroup";

function Members({ navigation, group }) {
  const query = useGroupMembers(group.id);
  const { openInviteSheet } = useInviteSheet();
  const { members, renderMember, overlays } = useMemberRows(group, query.data?.items);

  const inviteButton = canInvite(group) && (
    <IconButton
      icon="account-plus-outline"
      label="Invite"
      variant="onNavy"
      onPress={() => openInviteSheet(group.id)}
    />
  );

  return (
    <>
      <MemberListScreen
        header={
          <Header
            title={`Members · ${group.memberCount}`}
            subtitle={group.name}
            onBack={navigation.goBack}
            actions={inviteButton}
          />
        }
        query={query}
        members={members}
        renderMember={renderMember}
      />
      {overlays}
    </>
  );
}

export default withGroup(Members);
