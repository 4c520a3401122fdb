import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxxl },
  introduction: { marginTop: -spacing.sm, marginBottom: spacing.sm },
}));
