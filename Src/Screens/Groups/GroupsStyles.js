import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listItem: { marginTop: spacing.lg },
  footer: { marginTop: spacing.md },
}));
