import { createThemedStyles } from "../Theme/theme";

export default createThemedStyles((theme) => ({
  item: {
    paddingTop: theme.spacing.xs / 2,
  },
  label: {
    ...theme.typography.caption,
    fontFamily: theme.fonts.medium,
  },
  badge: {
    end: -theme.spacing.sm,
    backgroundColor: theme.colors.error,
    color: theme.colors.card,
    fontFamily: theme.fonts.semibold,
    fontSize: theme.typography.caption.fontSize,
  },
}));
