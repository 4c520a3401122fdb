import Header from "../../Components/Header/Header";
import OfflineBanner from "../../Components/OfflineBanner/OfflineBanner";
import RowGroup from "../../Components/RowGroup/RowGroup";
import Screen from "../../Components/Screen/Screen";
import { useGroupInvites, useGroupMembers } from "../../Hooks/Groups/useGroupQueries";
import { withGroup } from "../Shared/withGroup";
import DetailsSection from "./DetailsSection";
import ExitSection from "./ExitSection";
import InvitesSection from "./InvitesSection";
import MembersSection from "./MembersSection";
import ReportsRow from "./ReportsRow";
import ToolsSection from "./ToolsSection";

function GroupSettings({ navigation, group }) {
  const membersQuery = useGroupMembers(group.id);
  const invitesQuery = useGroupInvites(group.id);

  function handleRefresh() {
    membersQuery.refresh();
    invitesQuery.refresh();
  }

  return (
    <Screen
      header={<Header title="Group settings" subtitle={group.name} onBack={navigation.goBack} />}
      onRefresh={handleRefresh}
      refreshing={membersQuery.isRefreshing || invitesQuery.isRefreshing}
    >
      {membersQuery.isOffline && <OfflineBanner />}
      {group.openReportCount > 0 && (
        <RowGroup>
          <ReportsRow group={group} />
        </RowGroup>
      )}
      <DetailsSection group={group} />
      <MembersSection group={group} query={membersQuery} />
      <InvitesSection group={group} query={invitesQuery} />
      <ToolsSection group={group} />
      <ExitSection group={group} members={membersQuery.data?.items} />
    </Screen>
  );
}

export default withGroup(GroupSettings);
