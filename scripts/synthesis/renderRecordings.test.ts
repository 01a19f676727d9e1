import { renderRecordings } from './renderRecordings';

describe('renderRecordings', () => {
  it('returns the recordings in the order of the config', async () => {
    const recordings = await renderRecordings('phylloscopus-collybita');

    expect(recordings.map((recording) => recording.type)).toEqual(['song', 'call']);
  });

  it('renders identical bytes on each call', async () => {
    const renderBytes = async () =>
      Buffer.concat((await renderRecordings('phylloscopus-collybita')).map((recording) => recording.wav));

    expect(Buffer.compare(await renderBytes(), await renderBytes())).toBe(0);
  });

  it('names the bird in an error', async () => {
    await expect(renderRecordings('raphus-cucullatus')).rejects.toThrow('birdId=raphus-cucullatus');
  });
});
