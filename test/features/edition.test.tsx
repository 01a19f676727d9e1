import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../app/renderApp';
import { PRO_MEDIA } from '../app/TestDevice';
import { advanceTime, openTile, pressControl, startQuiz, typeText } from '../app/userActions';

async function openUnlock(options) {
  const device = await renderApp(options);
  await openTile('Settings');
  await pressControl('Unlock all 160 birds');
  return device;
}

async function installPro() {
  const device = await openUnlock();
  await pressControl('Unlock');
  return device;
}

describe('unlocking', () => {
  it('names the birds that Pro adds', async () => {
    await openUnlock();

    expect(screen.getByText(/Hoopoe/)).toBeVisible();
  });

  it.each([{ billing: null }, { packUrl: null }])('is not available with %j', async (services) => {
    await openUnlock({ services });

    expect(screen.getByText('Purchases are not available in this build.')).toBeVisible();
  });

  describe.each([
    ['Unlock', 'cancelled', 'The purchase was cancelled.'],
    ['Unlock', 'failed', 'The purchase failed. Please try again.'],
    ['Unlock', 'error', 'The purchase failed. Please try again.'],
    ['Restore', 'ok', 'No earlier purchase was found for this store account.'],
    ['Restore', 'error', 'The store could not be reached. Please try again.'],
  ])('%s with the billing result %s', (buttonName, result, expectedMessage) => {
    beforeEach(async () => {
      const device = await openUnlock();
      device.billing.result = result;
      await pressControl(buttonName);
    });

    it('shows a message', () => {
      expect(screen.getByText(expectedMessage)).toBeVisible();
    });

    it('stays in the Light edition', async () => {
      await pressControl('Back');

      expect(screen.getByText('Light · 40 birds')).toBeVisible();
    });
  });

  it('restores an earlier purchase', async () => {
    const device = await openUnlock();
    device.billing.isOwned = true;

    await pressControl('Restore');

    expect(screen.getByText('Pro · 160 birds')).toBeVisible();
  });

  it.each([{ hasReceipt: false }, { result: 'error' }])(
    'is not revoked by a store with %j',
    async (billingState) => {
      const device = await installPro();
      Object.assign(device.billing, billingState);

      await restartApp(device);

      expect(screen.getByText('Pro · 160 birds')).toBeVisible();
    },
  );
});

describe('a running download', () => {
  let device;

  async function releaseDownload() {
    device.packStore.releaseRequests();
    await advanceTime(100);
  }

  beforeEach(async () => {
    device = await openUnlock();
    device.packStore.holdRequests(PRO_MEDIA.recordings[0].file);
    await pressControl('Unlock');
  });

  it('shows its progress in MB', () => {
    expect(screen.getByText('Downloading: 48.0 of 48.1 MB')).toBeVisible();
  });

  it('adds the birds while another screen is open', async () => {
    await pressControl('Back');
    await openTile('Hear');

    await releaseDownload();
    await typeText('Search 160 birds', 'Hoopoe');
    await pressControl('Hoopoe, play');

    expect(device.playingBirdIds).toEqual(['upupa-epops']);
  });

  it('does not interrupt a round when it ends', async () => {
    await pressControl('Back');
    await startQuiz();

    await releaseDownload();

    expect(device.playingPlayers).toHaveLength(1);
  });

  it('leaves Pro with 40 birds and a retry on Cancel', async () => {
    await pressControl('Cancel');
    await releaseDownload();

    expect(screen.getByText('Pro · 40 birds')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry the download' })).toBeEnabled();
  });

  it('is not used when its pointer cannot be saved', async () => {
    device.keyValueStore.shouldFailWrite = () => true;

    await releaseDownload();

    expect(screen.getByText('Pro · 40 birds')).toBeVisible();
  });
});

describe('a failed download', () => {
  let device;

  beforeEach(async () => {
    device = await openUnlock();
    device.packStore.failRequests('network');
    await pressControl('Unlock');
  });

  it('shows its cause', () => {
    expect(screen.getByText('The download failed: no connection to the server.')).toBeVisible();
  });

  it('succeeds on Retry', async () => {
    device.packStore.failRequests(null);

    await pressControl('Retry');

    expect(screen.getByText('Pro · 160 birds')).toBeVisible();
  });

  it('is not cancelled by a double tap on Retry', async () => {
    device.packStore.failRequests(null);
    device.packStore.holdRequests();

    await pressControl('Retry', 'button', 100);
    await pressControl('Cancel');
    device.packStore.releaseRequests();
    await advanceTime(100);

    expect(screen.getByText('Pro · 160 birds')).toBeVisible();
  });
});

describe('an installed pack', () => {
  it('causes no request at start', async () => {
    const device = await installPro();
    const { requestCount } = device.packStore;

    await restartApp(device);
    await openTile('Settings');

    expect(device.packStore.requestCount).toBe(requestCount);
  });

  it('is reported as up to date', async () => {
    await installPro();

    await pressControl('Check for newer content');

    expect(screen.getByText('Your content is up to date.')).toBeOnTheScreen();
  });

  it('is replaced by a newer version', async () => {
    const device = await installPro();
    device.packStore.publishPack(PRO_MEDIA, 2);

    await pressControl('Check for newer content');

    expect(screen.getByText(/^Content version 2 is installed/)).toBeVisible();
  });
});

describe('after a recording has vanished', () => {
  beforeEach(async () => {
    const device = await installPro();
    device.packStore.deleteFiles([PRO_MEDIA.recordings[0].file]);
    await restartApp(device);
    await openTile('Settings');
  });

  it('its bird is not counted', () => {
    expect(screen.getByText('Pro · 159 birds')).toBeVisible();
  });

  it('downloading the same version again repairs the pack', async () => {
    await pressControl('Download again');

    expect(screen.getByText('Pro · 160 birds')).toBeVisible();
  });
});
