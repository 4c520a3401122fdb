import createIconSet from "@expo/vector-icons/createIconSet";
import iconFont from "@mdi/font/fonts/materialdesignicons-webfont.ttf";
import { memo } from "react";

import { ICON_GLYPHS } from "../../Theme/iconGlyphs";
import { useColor } from "../../Theme/theme";

const MaterialCommunityIcons = createIconSet(ICON_GLYPHS, "material-community", iconFont);

/** Decorative: the control that contains the icon carries the label. */
function Icon({ name, size = 22, color = "primary", style }) {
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

export default memo(Icon);
