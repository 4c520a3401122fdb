import { createThemedStyles } from "../../Theme/theme";

const FRAME_SIZE = 240;

export default createThemedStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  mask: { flexGrow: 1, backgroundColor: colors.scrim },
  frameRow: { zIndex: 1, flexDirection: "row", flexShrink: 1, height: FRAME_SIZE },
  frame: { zIndex: 1, width: FRAME_SIZE },
  cornerLayer: { position: "absolute", inset: -4 },
  corner: {
    width: 48,
    height: 48,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderColor: colors.onNavyGold,
    borderTopLeftRadius: radii.control,
  },
  controls: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.lg,
    minHeight: 168,
    padding: spacing.xl,
  },
  torchButton: { alignSelf: "center", minWidth: 190 },
}));
