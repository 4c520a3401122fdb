import { Platform } from "react-native";

import { links } from "./links";
import { sharing } from "./sharing";

export const wallet = {
  /** iOS adds a pass from its URL; Android wallets import it as a shared file. */
  addPass: (passUrl) =>
    Platform.OS === "ios"
      ? links.openUrl(passUrl)
      : sharing.shareDownload({
          url: passUrl,
          fileName: "nods-card.pkpass",
          mimeType: "application/vnd.apple.pkpass",
        }),
};
