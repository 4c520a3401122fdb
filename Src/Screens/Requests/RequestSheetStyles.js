import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  reason: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
}));
