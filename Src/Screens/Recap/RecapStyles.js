import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.goldBorder,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
  chart: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    padding: spacing.md,
  },
  firstWeekNote: { padding: spacing.lg },
  column: { flex: 1, maxWidth: 80, alignItems: "center", gap: spacing.xs },
  bar: { width: "66%", maxWidth: 56, borderRadius: 6 },
  barLabel: { lineHeight: 15 },
  participation: { gap: spacing.sm },
  participationRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tags: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginTop: -spacing.sm },
  sectionNote: { marginTop: -spacing.md },
}));
