import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColor } from "../../Theme/theme";

/** Decorative: the control that contains the icon carries the label. */
export default function Icon({ name, size = 22, color = "primary", style }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useColor(color)}
      style={style}
    />
  );
}
