import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";

import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { useGroupExport } from "../../Hooks/Groups/useGroupExport";
import { useMuteSwitch } from "../../Hooks/Groups/useGroupSettings";
import { useIsOnline } from "../../Hooks/Shared/useIsOnline";
import { useTheme } from "../../Theme/theme";
import { isGroupAdmin } from "../../Utils/permissions";
import ReportsRow from "./ReportsRow";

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
        {isGroupAdmin(group) && group.openReportCount === 0 && <ReportsRow group={group} />}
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
            isExporting && (
              <ActivityIndicator accessibilityLabel="Exporting" color={colors.primary} />
            )
          }
          onPress={exportFeed}
        />
      </RowGroup>
    </>
  );
}
