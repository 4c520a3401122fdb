import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ radii }) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  photo: { position: "absolute", inset: 0 },
}));
