import { View } from "react-native";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Card from "../../Components/Card/Card";
import IconDisc from "../../Components/IconDisc/IconDisc";
import { usePushPermission } from "../../Hooks/Notifications/usePushPermission";
import useStyles from "./PermissionCardStyles";

const CONTENT_BY_PERMISSION = {
  granted: {
    icon: "bell-check-outline",
    tone: "success",
    title: "Notifications are on",
    message: "Choose below what you hear about.",
  },
  undetermined: {
    icon: "bell-ring-outline",
    tone: "gold",
    title: "Notifications are off",
    message: "Turn them on to hear when someone thanks you.",
  },
  denied: {
    icon: "bell-off-outline",
    tone: "gold",
    title: "Notifications are off",
    message: "Allow them for Nods in your phone’s Settings.",
  },
};

const PUSH_UNAVAILABLE_CONTENT = {
  icon: "bell-alert-outline",
  tone: "gold",
  title: "Only while Nods is open",
  message: "This phone can’t get notifications from Nods in the background right now.",
};

export default function PermissionCard() {
  const styles = useStyles();
  const { isPushUnavailable, openSystemSettings, permission, requestPermission } =
    usePushPermission();
  if (!permission) return null;
  const { icon, tone, title, message } =
    permission === "granted" && isPushUnavailable
      ? PUSH_UNAVAILABLE_CONTENT
      : CONTENT_BY_PERMISSION[permission];

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconDisc icon={icon} tone={tone} size={48} />
        <View style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
      </View>
      {permission === "undetermined" && (
        <Button label="Turn on notifications" size="medium" onPress={requestPermission} />
      )}
      {permission === "denied" && (
        <Button label="Open Settings" size="medium" onPress={openSystemSettings} />
      )}
    </Card>
  );
}
