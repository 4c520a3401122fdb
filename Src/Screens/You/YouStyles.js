import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  content: { paddingBottom: spacing.xl },
  statusCard: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.navyBorder,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  statusFigures: { flexDirection: "row", justifyContent: "space-between", gap: spacing.md },
  cardThumbnail: {
    width: 36,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.navyBorder,
    borderRadius: radii.badge,
    overflow: "hidden",
  },
  statusCaption: { marginTop: spacing.xs },
}));
