import Dialog from "../../Components/Dialog/Dialog";
import Header from "../../Components/Header/Header";
import MemberRow from "../../Components/MemberRow/MemberRow";
import { useGroupExit } from "../../Hooks/Groups/useGroupExit";
import { useGroupMembers } from "../../Hooks/Groups/useGroupQueries";
import { useMe } from "../../Hooks/Shared/useMe";
import MemberListScreen from "../Shared/MemberListScreen/MemberListScreen";
import { withGroup } from "../Shared/withGroup";

/** Where the last admin names a successor on the way out of the group. */
function NewAdmin({ navigation, group }) {
  const me = useMe();
  const query = useGroupMembers(group.id);
  const { confirmHandOver, dialogProps } = useGroupExit(group);

  return (
    <>
      <MemberListScreen
        header={<Header title="Who takes over?" subtitle={group.name} onBack={navigation.goBack} />}
        query={query}
        members={query.data?.items.filter(({ userId }) => userId !== me.id)}
        renderMember={(member) => (
          <MemberRow member={member} chevron onPress={() => confirmHandOver(member)} />
        )}
      />
      <Dialog {...dialogProps} />
    </>
  );
}

export default withGroup(NewAdmin);
