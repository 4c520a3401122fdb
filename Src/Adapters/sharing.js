import { Share } from "react-native";

export const sharing = {
  // expo-sharing accepts only files on Android, so text uses React Native's share sheet.
  shareText: (message) => Share.share({ message }),
};
