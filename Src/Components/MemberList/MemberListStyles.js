import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  container: { flex: 1 },
  search: { padding: spacing.lg, paddingBottom: spacing.sm },
  sheetSearch: { paddingTop: spacing.xs },
}));
