import * as Haptics from "expo-haptics";

export const haptics = {
  playSelection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
