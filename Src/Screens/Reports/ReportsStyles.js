import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  quote: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  action: { flexGrow: 1, flexBasis: "40%" },
  removeAction: { flexGrow: 1 },
}));
