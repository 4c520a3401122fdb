import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  notices: { gap: spacing.lg },
  card: { marginTop: spacing.lg },
  footer: { marginTop: spacing.md },
}));
