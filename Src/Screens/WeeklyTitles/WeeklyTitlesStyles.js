import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  switcher: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  weekTexts: { flex: 1 },
  card: { gap: 2, borderColor: colors.gold },
  coin: { alignSelf: "center", marginBottom: spacing.xs },
  winner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  winnerName: { flex: 1 },
  note: { marginTop: spacing.xs },
}));
