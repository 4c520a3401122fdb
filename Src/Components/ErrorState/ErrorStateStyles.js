import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  card: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xl },
  retryButton: { minWidth: 160, marginTop: spacing.md },
}));
