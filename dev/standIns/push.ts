/** Polls the mock push server and draws each new push as a banner that can be clicked. */

import type { PushPermission, PushService, PushTapListener } from '@/services/push';
import { randomUUID } from 'expo-crypto';

import { getPreviewOverrides } from '../previewOverrides';

const PERMISSION_KEY = 'push:permission';
const TOKEN_KEY = 'push:token';
const SHOWN_COUNT_KEY = 'push:shownCount';
const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 10_000;
const DEFAULT_MOCK_URL = process.env.EXPO_PUBLIC_MOCK_URL ?? 'http://localhost:8025';
const BANNER_STYLE = `position: fixed; z-index: 10000; top: 48px; left: 8px; right: 8px;
  padding: 12px 16px; border: 0; border-radius: 20px; background: #f2f2f7; color: #111;
  font: 14px/19px system-ui; text-align: left; white-space: pre-line; box-shadow: 0 8px 24px #0006`;

interface MockPush {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

function showBanner({ title, body, data }: MockPush, onTap: PushTapListener): void {
  const banner = document.createElement('button');
  banner.dataset.testid = 'push-banner';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onTap(data);
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

async function showNewPush(onTap: PushTapListener): Promise<void> {
  const token = localStorage.getItem(TOKEN_KEY);
  if (!token) return;
  const mockUrl = getPreviewOverrides().mockUrl ?? DEFAULT_MOCK_URL;
  const response = await fetch(`${mockUrl}/pushes?to=${encodeURIComponent(token)}`);
  const pushes: MockPush[] = await response.json();
  if (pushes.length > Number(localStorage.getItem(SHOWN_COUNT_KEY))) showBanner(pushes[0], onTap);
  localStorage.setItem(SHOWN_COUNT_KEY, String(pushes.length));
}

export const push: PushService = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'undetermined',

  async requestPermission() {
    const permission = getPreviewOverrides().pushPermissionAnswer ?? 'granted';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },

  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),

  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${randomUUID()}]`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  subscribeToTaps(listener) {
    const timer = setInterval(() => showNewPush(listener).catch(console.warn), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
