import { createThemedStyles } from "../../Theme/theme";

const FRAME_SIZE = 240;
// The mask is a border around the frame, wide enough to reach every edge of the screen.
const MASK_WIDTH = 800;

export default createThemedStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.navy },
  frameArea: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  mask: {
    position: "absolute",
    inset: -MASK_WIDTH,
    borderWidth: MASK_WIDTH,
    borderColor: colors.scrim,
    borderRadius: MASK_WIDTH + radii.sheet,
    pointerEvents: "none",
  },
  cornerLayer: { position: "absolute", inset: -2 },
  corner: {
    width: 52,
    height: 52,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderColor: colors.onNavyGold,
    borderTopLeftRadius: radii.sheet + 2,
  },
  controls: { minHeight: 156, justifyContent: "flex-end", gap: spacing.xl, padding: spacing.xl },
  torchButton: { alignSelf: "center", minWidth: 190 },
}));
