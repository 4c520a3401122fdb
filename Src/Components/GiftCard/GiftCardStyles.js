import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing, touchTarget }) => ({
  card: { gap: 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: touchTarget,
    marginBottom: spacing.xs,
  },
  titles: { flex: 1, minWidth: 0 },
  details: { flexDirection: "row", flexWrap: "wrap" },
}));
