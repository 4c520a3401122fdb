import { createThemedStyles } from "../../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  app: { flex: 1 },
  coveredApp: { opacity: 0, pointerEvents: "none" },
  cover: { position: "absolute", inset: 0 },
  content: { alignItems: "center", gap: spacing.xs },
  logo: { marginBottom: spacing.lg },
  lockBadge: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.navyBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
}));
