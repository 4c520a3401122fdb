import { Image } from "expo-image";
import { memo } from "react";
import { View } from "react-native";

import { useColor, useTheme } from "../../Theme/theme";
import { getInitials, getPersonId } from "../../Utils/names";
import AppText from "../AppText/AppText";
import useStyles from "./AvatarStyles";

function hashText(text) {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % 65521,
    0,
  );
}

/** The initials stay under the photo, so they show while it loads or when it fails. */
function Avatar({ person, size = 40, ring = false, ringColor = "card", style }) {
  const styles = useStyles();
  const { avatarTints } = useTheme();
  const borderColor = useColor(ringColor);
  const tint = avatarTints[hashText(getPersonId(person)) % avatarTints.length];
  const fontSize = Math.max(12, Math.round(size * 0.34));

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tint.background },
        ring && { borderWidth: 2, borderColor },
        style,
      ]}
    >
      <AppText
        weight="semibold"
        color={tint.text}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.5) }}
      >
        {getInitials(person.displayName)}
      </AppText>
      {person.photoUrl ? (
        <Image
          source={{ uri: person.photoUrl }}
          recyclingKey={person.photoUrl}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}

export default memo(Avatar);
