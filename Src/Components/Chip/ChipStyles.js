import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing, touchTarget }) => ({
  target: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    // Keeps wrapped rows apart once large text makes the pill as tall as the target.
    paddingVertical: spacing.xs / 2,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  accentPill: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabledPill: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 13 },
}));
