import { View } from "react-native";

import { useColor } from "../../Theme/theme";
import { TONES } from "../../Theme/tones";
import Icon from "../Icon/Icon";

export default function IconDisc({ icon, size = 44, tone = "primary", style }) {
  const { background, foreground } = TONES[tone];
  const discStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: useColor(background),
  };
  return (
    <View style={[discStyle, style]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
