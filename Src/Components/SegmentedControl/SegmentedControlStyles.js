import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, isDark, radii, shadows, spacing, touchTarget }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: isDark ? colors.card : colors.primaryTint,
  },
  sheetTrack: { backgroundColor: isDark ? colors.background : colors.primaryTint },
  navyTrack: { backgroundColor: colors.navyOverlay },
  segment: { flex: 1, minHeight: touchTarget, paddingVertical: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  selectedThumb: {
    backgroundColor: isDark ? colors.neutralTint : colors.card,
    boxShadow: shadows.card,
  },
  selectedNavyThumb: { backgroundColor: colors.white },
}));
