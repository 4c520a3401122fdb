import { createThemedStyles } from "../../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  coins: { marginBottom: spacing.md },
  upperCoin: { position: "absolute", top: -8, right: -40, transform: [{ rotate: "14deg" }] },
  lowerCoin: { position: "absolute", bottom: 2, left: -34, transform: [{ rotate: "-16deg" }] },
  invite: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.navyBorder,
    borderRadius: radii.card,
    backgroundColor: colors.navyOverlay,
  },
  inviteTexts: { flex: 1 },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  legalLinks: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    marginTop: -spacing.sm,
  },
  forgetButton: { marginTop: -spacing.xs, marginBottom: spacing.xs },
}));
