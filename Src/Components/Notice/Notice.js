import { View } from "react-native";

import { useColor } from "../../Theme/theme";
import { TONES } from "../../Theme/tones";
import { useAnnouncement } from "../../Utils/useAnnouncement";
import AppText from "../AppText/AppText";
import Button from "../Button/Button";
import Icon from "../Icon/Icon";
import useStyles from "./NoticeStyles";

export default function Notice({ tone = "error", icon, message, actionLabel, onAction, style }) {
  const styles = useStyles();
  const { background, foreground, icon: toneIcon } = TONES[tone];
  const isError = tone === "error";
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: useColor(background) }, style]}>
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <AppText
        role={isError ? "alert" : undefined}
        color={foreground}
        weight="medium"
        style={styles.message}
      >
        {message}
      </AppText>
      {actionLabel && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}
