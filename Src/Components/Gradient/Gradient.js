import { LinearGradient } from "expo-linear-gradient";

import { useTheme } from "../../Theme/theme";

const START_POINT = { x: 0.42, y: 0 };
const END_POINT = { x: 0.58, y: 1 };

export default function Gradient({ colors, ...viewProps }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={colors ?? gradients.navy}
      start={START_POINT}
      end={END_POINT}
      {...viewProps}
    />
  );
}
