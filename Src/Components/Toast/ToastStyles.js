import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  position: { position: "absolute", left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  texts: { flex: 1 },
}));
