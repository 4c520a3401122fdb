import { useNavigation } from "@react-navigation/native";

import Badge from "../../Components/Badge/Badge";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";

export default function ReportsRow({ group: { id: groupId, openReportCount } }) {
  const navigation = useNavigation();
  const countText = `${openReportCount} to review`;

  return (
    <SettingsRow
      icon="flag-outline"
      label="Reports"
      aria-label={openReportCount > 0 ? `Reports, ${countText}` : "Reports"}
      accessory={openReportCount > 0 && <Badge tone="error" label={countText} />}
      onPress={() => navigation.navigate("Reports", { groupId })}
    />
  );
}
