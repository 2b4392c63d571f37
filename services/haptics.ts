import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Lets a hand feel whether something worked. Many tablets have no motor, and stay still. */
export function buzz(hasWorked: boolean) {
  const { Success, Error: Failure } = NotificationFeedbackType;
  notificationAsync(hasWorked ? Success : Failure).catch(() => {});
}
