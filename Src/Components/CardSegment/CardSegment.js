import { View } from "react-native";

import Divider from "../Divider/Divider";
import useStyles from "./CardSegmentStyles";

/** One row of a virtualized list. Consecutive segments, from `isFirst` to `isLast`, draw one card. */
export default function CardSegment({ isFirst, isLast, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
