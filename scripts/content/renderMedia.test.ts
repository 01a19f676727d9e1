import fs from 'node:fs/promises';
import { readBirdMedia } from './mediaDirectory';
import { renderMedia } from './renderMedia';
import { createSplitImage, NOTES_EXPRESSION, writeAudioFile } from './testing/mediaFixtures';
import { hashFiles, setUpTemporaryDirectory } from './testing/temporaryDirectory';

const resolvePath = setUpTemporaryDirectory();

function runRender(birdIds: string[], outputName = 'output') {
  return renderMedia({
    birdIds,
    outputDirectory: resolvePath(outputName),
    renderRecordings: async (birdId) => [
      { type: 'call', wav: await fs.readFile(resolvePath(`${birdId}.wav`)) },
    ],
    renderIllustration: () => createSplitImage(60, 40).png().toBuffer(),
  });
}

beforeEach(() => writeAudioFile(resolvePath('robin.wav'), NOTES_EXPRESSION, 1));

it('marks the media as made by the project', async () => {
  await runRender(['robin']);

  expect(readBirdMedia(resolvePath('output'), 'robin')).toMatchObject({
    recordings: [{ origin: 'synthesized', credit: 'Pirol', license: 'project', sourceUrl: null }],
    images: [{ imageOrigin: 'illustration', imageCredit: 'Pirol', imageLicense: 'project' }],
  });
});

it('writes identical bytes on a second run', async () => {
  await runRender(['robin'], 'first');
  await runRender(['robin'], 'second');

  expect(hashFiles(resolvePath('second'))).toEqual(hashFiles(resolvePath('first')));
});

it('names a bird whose renderer fails', async () => {
  await expect(runRender(['robin', 'dodo'])).rejects.toThrow('birdId=dodo: ENOENT');
});
