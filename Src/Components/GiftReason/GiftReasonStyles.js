import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing, touchTarget }) => ({
  collapsed: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  collapsedLabel: { flexShrink: 1 },
}));
