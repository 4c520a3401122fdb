import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, touchTarget }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  tint: { backgroundColor: colors.primaryTint },
  onNavy: { backgroundColor: colors.navyOverlay },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  disabledIcon: { opacity: 0.35 },
}));
