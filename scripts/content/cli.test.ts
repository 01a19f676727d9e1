import { spawnSync } from 'node:child_process';
import path from 'node:path';

function runImportWithEmptyPath(args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/contentImport.ts', ...args], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, PATH: '' },
    encoding: 'utf8',
  });
}

it('exits with a plain message when ffmpeg is missing', () => {
  expect(runImportWithEmptyPath(['media'])).toMatchObject({
    status: 1,
    stderr:
      'ffmpeg was not found on PATH. Install it (https://ffmpeg.org/download.html) and run the command again.\n',
  });
});

it('exits with the usage when the directory argument is missing', () => {
  expect(runImportWithEmptyPath([])).toMatchObject({
    status: 1,
    stderr: 'Usage: npm run content:import -- DIRECTORY\n',
  });
});
