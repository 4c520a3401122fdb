import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  position: { position: "absolute", left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  dismissButton: { marginEnd: spacing.xs },
  texts: { flex: 1 },
}));
