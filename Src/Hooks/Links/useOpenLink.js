import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { getLinkRoute, parseScannedLink } from "../../Utils/links";
import { useMe } from "../Shared/useMe";

/**
 * Returns `openLink(text)`, which replaces the current screen with the one for an invite or give
 * link and returns true. For any other text it does nothing and returns false.
 */
export function useOpenLink() {
  const navigation = useNavigation();
  const { publicUrl } = useMe();

  return useCallback(
    (text) => {
      const link = parseScannedLink(text, publicUrl);
      if (link) navigation.replace(...getLinkRoute(link));
      return link !== null;
    },
    [navigation, publicUrl],
  );
}
