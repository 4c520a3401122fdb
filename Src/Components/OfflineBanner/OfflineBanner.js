import { isToday } from "date-fns/isToday";
import { View } from "react-native";

import { formatClockTime, formatDateTime } from "../../Utils/dates";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import useStyles from "./OfflineBannerStyles";

function formatCacheTime(savedAt) {
  return isToday(savedAt) ? formatClockTime(savedAt) : formatDateTime(savedAt);
}

export default function OfflineBanner({ savedAt, style }) {
  const styles = useStyles();
  return (
    <View accessible role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-off-outline" size={20} color="white" />
      <AppText variant="label" color="white">
        Offline
      </AppText>
      <AppText variant="caption" color="white" style={styles.detail}>
        {savedAt ? `Saved copy from ${formatCacheTime(savedAt)}` : "Check your connection"}
      </AppText>
    </View>
  );
}
