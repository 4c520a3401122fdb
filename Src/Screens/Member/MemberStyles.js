import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ radii, spacing }) => ({
  list: { padding: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  giftCard: { marginBottom: spacing.md },
  buttonRow: { flexDirection: "row", gap: spacing.sm },
  pairedButton: { flex: 1 },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    overflow: "hidden",
  },
  texts: { flex: 1 },
  badges: { flexDirection: "row", gap: spacing.xs, marginTop: spacing.xs },
  summaryBody: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
}));
