import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useTheme } from "../../Theme/theme";
import AppText from "../AppText/AppText";
import Card from "../Card/Card";
import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./TicketStyles";

/** With `onCopy`, the whole row is a button. Its accessible name must contain the visible text. */
export function TicketRow({ label, value, color, onCopy, copyLabel = "Copy reference" }) {
  const styles = useStyles();
  const Container = onCopy ? SpringPressable : View;
  const containerProps = onCopy
    ? { "aria-label": `${copyLabel} ${value}`, onPress: onCopy }
    : { accessible: true, role: "group", "aria-label": `${label} ${value}` };

  return (
    <Container {...containerProps} style={[styles.row, onCopy && styles.pressableRow]}>
      <AppText color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.valueGroup}>
        <AppText variant="label" color={color} align="right" style={styles.value}>
          {value}
        </AppText>
        {onCopy && <Icon name="content-copy" size={16} />}
      </View>
    </Container>
  );
}

/** A receipt: `summary` above a dashed line, and TicketRows below it. */
export default function Ticket({ summary, children, style }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card padded={false} style={style}>
      <View style={styles.summary}>{summary}</View>
      {/* iOS cannot draw a dashed border on one side only. */}
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </Svg>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}
