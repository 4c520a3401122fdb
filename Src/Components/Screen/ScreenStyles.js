import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  navyScreen: { backgroundColor: colors.navy },
  gradient: { position: "absolute", inset: 0 },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  centered: { justifyContent: "center" },
  footer: {
    borderTopWidth: 1,
    borderTopColor: "transparent",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  opaqueFooter: { backgroundColor: colors.background },
  dividedFooter: { borderTopColor: colors.inputBorder },
  dividedNavyFooter: { borderTopColor: colors.navyBorder },
}));
