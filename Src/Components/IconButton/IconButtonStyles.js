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

  badge: {
    position: "absolute",
    top: 2,
    right: 2,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.onNavyGold,
  },
  disabledIcon: { opacity: 0.35 },
}));
