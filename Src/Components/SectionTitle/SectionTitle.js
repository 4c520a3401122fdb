import { View } from "react-native";

import AppText from "../AppText/AppText";
import Button from "../Button/Button";
import useStyles from "./SectionTitleStyles";

export default function SectionTitle({ title, actionLabel, onAction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && (
        <Button variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}
