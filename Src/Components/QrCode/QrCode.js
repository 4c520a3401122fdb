import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useTheme } from "../../Theme/theme";

/** Navy on white in both color schemes, since many scanners cannot read an inverted code. */
export default function QrCode({ value, label, size = 184 }) {
  const { colors, radii, spacing } = useTheme();
  const frameStyle = {
    alignSelf: "center",
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  };

  return (
    <View accessible role="img" aria-label={label} style={frameStyle}>
      <QRCode value={value} size={size} color={colors.navy} backgroundColor={colors.white} />
    </View>
  );
}
