import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 13, lineHeight: 19 },
}));
