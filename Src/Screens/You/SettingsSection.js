import { useNavigation } from "@react-navigation/native";

import RowGroup from "../../Components/RowGroup/RowGroup";
import SectionTitle from "../../Components/SectionTitle/SectionTitle";
import SettingsRow from "../../Components/SettingsRow/SettingsRow";
import { usePushPermission } from "../../Hooks/Notifications/usePushPermission";
import { useSecuritySettings } from "../../Hooks/Security/useSecuritySettings";

const LABELS_BY_PUSH_PERMISSION = { granted: "On", denied: "Off", undetermined: "Off" };

function SwitchRow({ setting: { disabledReason, ...switchProps }, description, ...rowProps }) {
  return (
    <SettingsRow
      {...rowProps}
      {...switchProps}
      description={disabledReason ?? description}
      disabled={disabledReason !== null}
    />
  );
}

export default function SettingsSection() {
  const navigation = useNavigation();
  const security = useSecuritySettings();
  const { permission } = usePushPermission();

  return (
    <>
      <SectionTitle title="Settings" />
      <RowGroup>
        {security && (
          <SwitchRow
            icon="lock-outline"
            label="App lock"
            description="After a minute away"
            setting={security.appLock}
          />
        )}
        {security && (
          <SwitchRow
            icon={security.method.icon}
            label={`Sign in with ${security.method.name}`}
            description="No emailed code on this phone"
            setting={security.biometricSignIn}
          />
        )}
        <SettingsRow
          icon="bell-outline"
          label="Notifications"
          value={LABELS_BY_PUSH_PERMISSION[permission]}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
        <SettingsRow
          icon="account-cancel-outline"
          label="Blocked members"
          onPress={() => navigation.navigate("BlockedMembers")}
        />
      </RowGroup>
    </>
  );
}
