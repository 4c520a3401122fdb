import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  ticket: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
  recipient: { marginTop: -spacing.sm },
}));
