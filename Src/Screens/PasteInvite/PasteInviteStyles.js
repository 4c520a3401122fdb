import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xxxl },
  introduction: { marginTop: -spacing.sm, marginBottom: spacing.sm },
}));
