import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing, touchTarget }) => ({
  summary: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
  rows: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
  // With large text, the value wraps under its label.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  pressableRow: { minHeight: touchTarget, alignContent: "center" },
  valueGroup: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    marginStart: "auto",
  },
  value: { flexShrink: 1 },
}));
