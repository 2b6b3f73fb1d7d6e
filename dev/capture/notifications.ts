import type {
  LocalNotification,
  Notifications,
} from '../../src/services/capture';
import { getCaptureSettings } from './settings';

const BANNER_VISIBLE_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 50%; translate: -50%; z-index: 10000;
  width: min(414px, 100vw - 16px); padding: 12px 16px; border: 0; border-radius: 18px;
  background: #fafafa; color: #212121; box-shadow: 0 6px 24px #0005;
  font: 14px/20px Inter-Regular; text-align: left; cursor: pointer`;

/** Shows each notification as a banner at the top of the page, as a phone does. */
export function createNotifications(): Notifications {
  const banners = new Map<string, HTMLElement>();
  const pressListeners = new Set<(id: string) => void>();

  async function isPermitted() {
    return getCaptureSettings().areNotificationsPermitted;
  }

  async function cancel(id: string) {
    banners.get(id)?.remove();
    banners.delete(id);
  }

  function createBanner({ id, title, body }: LocalNotification): HTMLElement {
    const banner = document.createElement('button');
    const heading = Object.assign(document.createElement('div'), {
      textContent: title,
    });
    heading.style.fontFamily = 'Inter-SemiBold';
    banner.style.cssText = BANNER_STYLE;
    banner.ariaLabel = `Notification: ${title}`;
    banner.append(heading, body);
    banner.addEventListener('click', () => {
      cancel(id);
      pressListeners.forEach(listener => listener(id));
    });
    return banner;
  }

  return {
    isPermitted,
    requestPermission: isPermitted,
    cancel,

    async show(notification) {
      await cancel(notification.id);
      const banner = document.body.appendChild(createBanner(notification));
      banners.set(notification.id, banner);
      setTimeout(() => banner.remove(), BANNER_VISIBLE_MS);
    },

    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
