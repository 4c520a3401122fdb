import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  clip: { borderRadius: radii.card - 1, overflow: "hidden" },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.goldBorder,
    backgroundColor: colors.primaryTint,
  },
  flexible: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: "row", gap: spacing.sm },
  latestGift: { flexDirection: "row", alignItems: "center", gap: 6 },
  latestNames: { maxWidth: "65%" },
  latestText: { fontSize: 13 },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bottomEdge: { height: 3, backgroundColor: colors.primary },
}));
