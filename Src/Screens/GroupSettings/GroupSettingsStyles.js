import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  // The actions wrap under the texts on a narrow screen or with large text.
  inviteRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: spacing.md,
  },
  inviteTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 0 },
  inviteActions: { flexDirection: "row", marginEnd: -spacing.sm },
  exitRows: { marginTop: spacing.xs },
}));
