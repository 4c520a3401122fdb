import { createThemedStyles } from "../../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
  introduction: { alignItems: "center", gap: spacing.xs },
  title: { marginTop: spacing.sm },
}));
