import { toast } from '@tamagui/toast';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

export type FeedbackTone = keyof typeof HAPTIC_TYPES;

export interface ToastMessage {
  tone: FeedbackTone;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

let currentToastId: string | number | undefined;

export function playHaptic(tone: FeedbackTone): void {
  // The call rejects on a device without a vibration motor, which is not an error.
  notificationAsync(HAPTIC_TYPES[tone]).catch(() => undefined);
}

export function dismissToast(): void {
  if (currentToastId !== undefined) toast.dismiss(currentToastId);
}

/** Shows a toast, plays the tone's haptic and announces the text to screen readers. */
export function showToast(message: ToastMessage): void {
  // A toast is slow to render, so the change that it reports is drawn first.
  startTransition(() => {
    currentToastId = toast(message.title, {
      data: { message },
      duration:
        message.durationMs ?? (message.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS),
    });
  });
  playHaptic(message.tone);
  AccessibilityInfo.announceForAccessibility(
    [message.title, message.detail].filter(Boolean).join('. '),
  );
}
