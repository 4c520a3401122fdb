import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginEnd: -spacing.sm },
}));
