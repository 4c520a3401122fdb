import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  fullHeight: { flexGrow: 1, justifyContent: "center", paddingBottom: 56 },
  illustration: { alignSelf: "center", marginBottom: spacing.md },
  largeCoin: { position: "absolute", top: "3%", right: "-3%" },
  smallCoin: { position: "absolute", bottom: "10%", left: "-2%" },
  largeMessage: { fontSize: 15, lineHeight: 23 },
  action: { marginTop: spacing.xl },
  compactAction: { alignSelf: "center", minWidth: 160, marginTop: spacing.sm },
}));
