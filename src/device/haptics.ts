import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Nothing waits for this, and most tablets have no motor. */
export function celebrateByTouch(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
