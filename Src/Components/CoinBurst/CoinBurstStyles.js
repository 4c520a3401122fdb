import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  stage: { alignItems: "center", justifyContent: "center", marginTop: spacing.xl },
  smallCoin: { position: "absolute", opacity: 0.9 },
}));
