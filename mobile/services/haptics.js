import * as Haptics from 'expo-haptics';

// A phone with no motor, or with it switched off, just stays still.
const quietly = (play) => () => {
  play().catch(() => {});
};

export const haptics = {
  select: quietly(() => Haptics.selectionAsync()),
  tick: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  commit: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  alert: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  celebrate: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
