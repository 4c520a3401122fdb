import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  switcher: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  weekTexts: { flex: 1 },
  card: { gap: 2, borderColor: colors.gold },
  coin: { alignSelf: "center", marginBottom: spacing.xs },
  winner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  winnerName: { flexGrow: 1, flexShrink: 1, flexBasis: 76, minWidth: 0 },
  note: { marginTop: spacing.xs },
}));
