import { memo } from "react";
import { Text } from "react-native";

import { useColor, useTheme } from "../../Theme/theme";

const MAX_FONT_SCALE = 2;
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.5, heading: 1.6 };

function AppText({ variant = "body", color = "text", weight, align, style, ...textProps }) {
  const { typography, fonts } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: useColor(color), maxWidth: "100%" },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

export default memo(AppText);
