import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
