import { View } from "react-native";

import { getShortName } from "../../Utils/names";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import useStyles from "./GiftDirectionStyles";

/** "Giver → recipient". Separate Text nodes stop right-to-left names from swapping sides. */
export default function GiftDirection({
  gift,
  viewerId,
  sharedFirstNames,
  color,
  wrap = false,
  textStyle,
  style,
}) {
  const styles = useStyles();
  const renderName = (person, nameStyle) => (
    <AppText
      variant="label"
      color={color}
      numberOfLines={1}
      style={[styles.name, nameStyle, textStyle]}
    >
      {getShortName(person, { viewerId, sharedFirstNames })}
    </AppText>
  );

  return (
    <View style={[styles.row, wrap && styles.wrappingRow, style]}>
      {renderName(gift.fromUser, !wrap && styles.singleLineGiver)}
      <View style={styles.recipient}>
        <Icon name="arrow-right" size={14} color="textSecondary" />
        {renderName(gift.toUser)}
      </View>
    </View>
  );
}
