import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createBrowserAdapters } from '../adapters/createBrowserAdapters';
import { deliverDueNotifications } from '../adapters/notifier';
import { createPhoneControls } from './createPhoneControls';
import { deviceStore } from './deviceStore';

const DELIVERY_INTERVAL_MS = 1000;
const LOCK_NOTICE_DELAY_MS = 500;

const root = createRoot(document.getElementById('root')!);

async function startApp() {
  // Another tab can change the stored state while this one waits for the lock.
  await deviceStore.persist.rehydrate();
  document.documentElement.lang = deviceStore.getState().language;
  deliverDueNotifications();
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);

  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const adapters = await createBrowserAdapters();
  const services = createServices(adapters);
  root.render(<App services={services} />);

  const detail = createPhoneControls(adapters, services);
  window.parent.dispatchEvent(new CustomEvent('phonestart', { detail }));
}

const noticeTimer = setTimeout(() => {
  root.render(
    <p className="notice" role="alert">
      Tillday is open in another tab. Close that tab to continue here.
    </p>,
  );
}, LOCK_NOTICE_DELAY_MS);

// SQLite's browser storage allows one connection, so the lock is held until the page unloads.
navigator.locks.request('database', async () => {
  clearTimeout(noticeTimer);
  await startApp();
  await new Promise(() => {});
});
