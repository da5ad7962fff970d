/** `undetermined` means that the system will still show its dialog. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushTapListener = (data: Record<string, unknown>) => void;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Asks Expo's servers for this device's token. It has no timeout, so nothing may wait on it. */
  getToken(): Promise<string>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: PushTapListener): () => void;
}
