import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.xl },
  photoCard: { gap: spacing.lg, paddingTop: spacing.xxl },
  avatar: { alignSelf: "center" },
  photoActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
  },
}));
