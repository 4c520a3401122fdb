import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, spacing }) => ({
  fallback: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
}));
