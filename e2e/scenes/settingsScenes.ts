import type { AppPage, OpenOptions } from '../support/AppPage';
import type { Scene } from './Scene';

async function openSettings(app: AppPage, buttonNames: string[] = [], options?: OpenOptions): Promise<void> {
  await app.openHome(options);
  await app.openTile(app.t('settings.title'));
  for (const name of buttonNames) await app.pressControl(name);
}

function openUnlock(app: AppPage, billing = 'ok'): Promise<void> {
  return openSettings(app, [app.t('edition.unlock', { total: 160 })], { query: { billing } });
}

async function purchaseUnlock(app: AppPage, billing?: string): Promise<void> {
  await openUnlock(app, billing);
  await app.pressControl(app.t('unlock.purchase'));
}

export async function installPro(app: AppPage): Promise<void> {
  await purchaseUnlock(app);
  await app.getControl(app.t('pack.check')).waitFor({ timeout: 90_000 });
}

export const SETTINGS_SCENES: Record<string, Scene> = {
  settings: (app) => openSettings(app),
  'settings-no-pack': (app) => openSettings(app, [], { settings: { proUnlocked: true } }),
  'settings-downloading': async (app, packServer) => {
    packServer.setFault('stall', 'thumbnail.webp');
    await purchaseUnlock(app);
  },
  'settings-download-failed': async (app, packServer) => {
    packServer.setFault('captivePortal');
    await purchaseUnlock(app);
    await app.pressControl(app.t('pack.failedToast'));
  },
  'settings-pro': installPro,
  unlock: (app) => openUnlock(app),
  'unlock-failed': (app) => purchaseUnlock(app, 'failed'),
  'unlock-unavailable': (app) => openUnlock(app, 'none'),
  credits: (app) => openSettings(app, [app.t('credits.title')]),
  privacy: (app) => openSettings(app, [app.t('privacy.title')]),
  'error-log': (app) => openSettings(app, [app.t('errorLog.title')], { query: { billing: 'error' } }),
  'error-log-empty': (app) => openSettings(app, [app.t('errorLog.title')]),
};
