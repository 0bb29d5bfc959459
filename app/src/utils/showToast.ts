import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 2500, error: 6000 };

let latestToast: { message: string; type: string; hideAtMs: number } | undefined;

/** Shows the latest toast for the rest of its time. Each newly mounted toast host calls it. */
export function presentLatestToast(): void {
  if (!latestToast) return;
  const visibilityTime = latestToast.hideAtMs - Date.now();
  if (visibilityTime > 0)
    Toast.show({ type: latestToast.type, text1: latestToast.message, visibilityTime });
}

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  latestToast = { message, type, hideAtMs: Date.now() + VISIBILITY_MS[type] };
  presentLatestToast();
  AccessibilityInfo.announceForAccessibility(message);
}
