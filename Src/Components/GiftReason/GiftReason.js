import { useState } from "react";

import { getCollapsedReasonLabel } from "../../Utils/gifts";
import { splitTags } from "../../Utils/tags";
import { removeBlankLines } from "../../Utils/text";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./GiftReasonStyles";

export default function GiftReason({ gift, blockedUserIds, onPressTag, ...textProps }) {
  const styles = useStyles();
  // An id rather than a flag, because the feed recycles this component for other gifts.
  const [revealedGiftId, setRevealedGiftId] = useState(null);
  const collapsedLabel = getCollapsedReasonLabel(gift, blockedUserIds);

  if (collapsedLabel && revealedGiftId !== gift.id) {
    return (
      <SpringPressable onPress={() => setRevealedGiftId(gift.id)} style={styles.collapsed}>
        <Icon name="eye-off-outline" size={18} color="textSecondary" />
        <AppText color="textSecondary" style={styles.collapsedLabel}>
          {collapsedLabel} ·{" "}
          <AppText variant="label" color="primary">
            Show
          </AppText>
        </AppText>
      </SpringPressable>
    );
  }

  return (
    <AppText variant="bodyLarge" {...textProps}>
      {splitTags(removeBlankLines(gift.reason)).map(({ text, isTag }, index) =>
        isTag ? (
          <AppText
            key={index}
            role="link"
            variant="subheading"
            color="primary"
            onPress={() => onPressTag(text)}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
