import { darkTheme, fontFamilies } from '@/constants/theme';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fakes/notifier';
import type { DeviceNotification, Notifier } from '@/services/notifier';

const BANNER_DURATION_MS = 5000;

declare global {
  interface Window {
    /** Lets Playwright read and tap notifications. */
    previewNotifier: FakeNotifier;
  }
}

function showBanner({ title, body }: DeviceNotification, onClick: () => void): void {
  const banner = document.createElement('button');
  banner.innerText = `${title}\n${body}`;
  banner.dataset.testid = 'system-notification';
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 12px 16px; border: 0;
    border-radius: 18px; text-align: left; cursor: pointer; font: 13px/19px ${fontFamilies.medium};
    color: ${darkTheme.colors.text}; background: ${darkTheme.colors.border}; box-shadow: ${darkTheme.shadows.floating}`;
  banner.onclick = () => {
    banner.remove();
    onClick();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws each notification as a banner over the page, as a phone's system would. */
export function createPreviewNotifier(): Notifier {
  const notifier = createFakeNotifier((notification) =>
    showBanner(notification, () => notifier.openNotification(notification.target)),
  );
  window.previewNotifier = notifier;
  return notifier;
}
