import { format } from 'date-fns';
import { useStore } from 'zustand';

import type { PhoneControls } from '../phone/createPhoneControls';
import { Section } from './Section';

export function NotificationSections({ phone }: { phone: PhoneControls }) {
  const device = useStore(phone.deviceStore);
  const notificationsByTitle = {
    'Delivered notifications': device.deliveredNotifications,
    'Scheduled notifications': device.scheduledNotifications,
  };

  return Object.entries(notificationsByTitle).map(([title, notifications]) => (
    <Section key={title} title={`${title} · ${notifications.length}`}>
      <ul aria-label={title}>
        {notifications.map(notification => (
          <li key={`${notification.id}@${notification.fireAt}`}>
            <button
              className="notification"
              onClick={() => phone.tapNotification(notification)}
            >
              <time>{format(notification.fireAt, 'yyyy-MM-dd HH:mm')}</time>
              <strong>{notification.title}</strong>
              <span>{notification.body}</span>
            </button>
          </li>
        ))}
      </ul>
    </Section>
  ));
}
