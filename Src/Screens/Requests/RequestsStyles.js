import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  directions: { margin: spacing.lg, marginBottom: spacing.md },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listItem: { marginBottom: spacing.md },
  listFooter: { paddingTop: spacing.md },
  sectionTitle: { marginBottom: spacing.sm },
  placeholderContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
