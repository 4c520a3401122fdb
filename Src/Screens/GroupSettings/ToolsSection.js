import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";

import Badge from "../../Components/Badge/Badge";
import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useGroupExport } from "../../Hooks/Groups/useGroupExport";
import { useGroupReports } from "../../Hooks/Groups/useGroupQueries";
import { useMuteSwitch } from "../../Hooks/Groups/useGroupSettings";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import { useTheme } from "../../Theme/theme";
import { isGroupAdmin } from "../../Utils/permissions";

function ReportsRow({ groupId, onPress }) {
  const reports = useGroupReports(groupId).data?.items ?? [];
  const openCount = reports.filter(({ state }) => state === "open").length;
  const countText = `${openCount} to review`;

  return (
    <SettingsRow
      icon="flag-outline"
      label="Reports"
      aria-label={openCount > 0 ? `Reports, ${countText}` : "Reports"}
      accessory={openCount > 0 && <Badge tone="error" label={countText} />}
      onPress={onPress}
    />
  );
}

export default function ToolsSection({ group }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const muteSwitch = useMuteSwitch(group);
  const { exportFeed, isExporting } = useGroupExport(group);
  const openScreen = (routeName) => navigation.navigate(routeName, { groupId: group.id });

  return (
    <>
      <SectionTitle title="More" />
      <RowGroup>
        {isGroupAdmin(group) && (
          <ReportsRow groupId={group.id} onPress={() => openScreen("Reports")} />
        )}
        <SettingsRow icon="chart-bar" label="Recap" onPress={() => openScreen("Recap")} />
        <SettingsRow
          icon="medal-outline"
          label="Weekly titles"
          onPress={() => openScreen("WeeklyTitles")}
        />
        <SettingsRow
          icon="bell-off-outline"
          label="Mute this group"
          description="No notifications from it, for you"
          {...muteSwitch}
        />
        <SettingsRow
          icon="tray-arrow-down"
          label="Export the feed"
          description={isOnline ? "Every gift, as a CSV file" : "Needs a connection"}
          chevron={false}
          disabled={!isOnline || isExporting}
          trailing={
            isExporting && <ActivityIndicator aria-label="Exporting" color={colors.primary} />
          }
          onPress={exportFeed}
        />
      </RowGroup>
    </>
  );
}
