import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", gap: spacing.xs },
  icon: { marginTop: 2 },
  message: { flexShrink: 1, fontSize: 13 },
}));
