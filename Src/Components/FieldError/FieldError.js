import { View } from "react-native";

import { useAnnouncement } from "../../Utils/useAnnouncement";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import useStyles from "./FieldErrorStyles";

export default function FieldError({ message, style }) {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle-outline" size={16} color="error" style={styles.icon} />
      <AppText color="error" weight="medium" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
