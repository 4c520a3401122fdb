import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  toolbar: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listItem: { marginBottom: spacing.md },
  listFooter: { paddingTop: spacing.md },
  sectionTitle: { marginBottom: spacing.sm },
  placeholderContent: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
