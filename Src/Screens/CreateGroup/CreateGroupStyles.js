import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  title: { marginTop: spacing.sm },
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
}));
