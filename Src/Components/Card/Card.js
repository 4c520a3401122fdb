import { View } from "react-native";

import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./CardStyles";

export default function Card({ padded = true, style, ...viewProps }) {
  const styles = useStyles();
  const Container = viewProps.onPress ? SpringPressable : View;
  return <Container style={[styles.card, padded && styles.padded, style]} {...viewProps} />;
}
