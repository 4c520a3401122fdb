import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii }) => ({
  rim: { borderRadius: radii.pill, backgroundColor: colors.coinRim },
  ring: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.coinRing },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
}));
