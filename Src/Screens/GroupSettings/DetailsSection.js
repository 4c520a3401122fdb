import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import RowGroup from "../../Components/RowGroup/RowGroup";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import Sheet from "../../Components/Sheet/Sheet";
import {
  useAdminOnlyInvitesSwitch,
  useLeaderboardSwitch,
} from "../../Hooks/Groups/useGroupSettings";
import { isGroupAdmin } from "../../Utils/permissions";
import { formatTimeZoneName } from "../../Utils/timeZones";
import RenameForm from "./RenameForm";

export default function DetailsSection({ group }) {
  const navigation = useNavigation();
  const leaderboardSwitch = useLeaderboardSwitch(group);
  const adminOnlyInvitesSwitch = useAdminOnlyInvitesSwitch(group);
  const [isRenaming, setIsRenaming] = useState(false);
  const isAdmin = isGroupAdmin(group);

  const handleCloseRename = () => setIsRenaming(false);
  const handleOpenTimeZone = () => navigation.navigate("GroupTimeZone", { groupId: group.id });

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon={isAdmin ? "pencil-outline" : "account-group-outline"}
          label="Name"
          value={group.name}
          onPress={isAdmin ? () => setIsRenaming(true) : undefined}
        />
        <SettingsRow
          icon="earth"
          label="Time zone"
          value={formatTimeZoneName(group.timeZone)}
          onPress={isAdmin ? handleOpenTimeZone : undefined}
        />
        {isAdmin && (
          <SettingsRow
            icon="trophy-outline"
            label="Leaderboard"
            description="Keep score of who gives most"
            {...leaderboardSwitch}
          />
        )}
        {isAdmin && (
          <SettingsRow
            icon="shield-account-outline"
            label="Only admins can invite"
            description="Links already sent keep working"
            {...adminOnlyInvitesSwitch}
          />
        )}
      </RowGroup>
      <Sheet visible={isRenaming} title="Rename group" onClose={handleCloseRename}>
        <RenameForm group={group} onSaved={handleCloseRename} />
      </Sheet>
    </>
  );
}
