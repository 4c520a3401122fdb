import { View } from "react-native";

import Avatar from "../Avatar/Avatar";

const OVERLAP_RATIO = 0.12;

export default function AvatarStack({ people, size = 36 }) {
  return (
    <View style={{ flexDirection: "row" }}>
      {people.map((person, index) => (
        // Index keys let a recycled list row reuse its avatars.
        <Avatar
          key={index}
          person={person}
          size={size}
          ring
          style={index > 0 && { marginStart: -size * OVERLAP_RATIO }}
        />
      ))}
    </View>
  );
}
