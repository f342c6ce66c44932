import { createLibraryFixture } from '../../../test-utils/createLibraryFixture';
import { createLinkedFixture } from '../../../test-utils/createLinkedFixture';
import { flushPromises } from '../../../test-utils/FakeClock';

describe('opening a linked item', () => {
  test('starts its first analysis', async () => {
    const app = await createLibraryFixture((await createLinkedFixture()).services);

    await app.openItem(app.getItem('1').id);

    expect(app.getItems().map((item) => item.segStatus)).toEqual(['ready', 'none']);
  });

  test('downloads a cloud file and learns its duration', async () => {
    const app = await createLinkedFixture({ 'cloud.mp4': { isDownloaded: false } });
    const itemId = app.getItem('cloud').id;
    app.services.directoryAccess.downloadGate.pause();

    const opening = app.openItem(itemId);
    await flushPromises();
    expect([...app.stores.mediaSource.getState().downloadingItemIds]).toEqual([itemId]);
    app.services.directoryAccess.downloadGate.resume();
    await opening;

    expect(app.getItem('cloud')).toMatchObject({ downloaded: true, durationMs: 6000 });
    expect(app.stores.mediaSource.getState().downloadingItemIds.size).toBe(0);
  });

  test.each([
    ['has no decoder', { probeError: 'noDecoder' }],
    ['is longer than 24 hours', { durationMs: 24 * 60 * 60 * 1000 + 1 }],
  ])('is unplayable when the file %s', async (_title, options) => {
    const app = await createLinkedFixture({ 'a.mkv': options });

    expect(await app.openItem(app.getItem('a').id)).toEqual({ status: 'unplayable' });
  });

  test('names the duration limit for a longer file', async () => {
    const app = await createLinkedFixture({ 'a.mp3': { durationMs: 24 * 60 * 60 * 1000 + 1 } });

    await app.openItem(app.getItem('a').id);

    expect(app.getToastMessage()).toBe('Longer than the limit of 24 hours');
  });

  test('reports a failed download and keeps the item available for another try', async () => {
    const app = await createLinkedFixture({ 'cloud.mp4': { isDownloaded: false } });
    jest
      .spyOn(app.services.directoryAccess, 'downloadFile')
      .mockRejectedValueOnce(new Error('offline'));

    await app.openItem(app.getItem('cloud').id);

    expect(app.getToastMessage()).toContain('Could not download');
    expect(app.getItem('cloud')).toMatchObject({ available: true, downloaded: false });
  });

  test('works on a full disk although its renewed bookmark cannot be stored', async () => {
    const app = await createLinkedFixture();
    const { database, directoryAccess } = app.services;
    directoryAccess.grants.set(app.directory.bookmark, { ...app.directory, bookmark: 'renewed' });
    jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('disk full'));

    expect((await app.openItem(app.getItem('1').id)).status).toBe('ready');
  });

  test('marks a missing file unavailable', async () => {
    const app = await createLinkedFixture();
    app.removeFile('Season 1/1.mp4');

    expect(await app.openItem(app.getItem('1').id)).toEqual({ status: 'unavailable' });
    expect(app.getItem('1').available).toBe(false);
  });

  test.each(['Lec\u0327on', '100% #1?', 'AC/DC', '日本語 🎧'])(
    'finds a file and directory named %s',
    async (name) => {
      const app = await createLinkedFixture({});
      app.addFile([name, `${name}.mp3`]);
      await app.rescanFolder();

      expect((await app.openItem(app.getItems()[0].id)).status).toBe('ready');
    },
  );
});
