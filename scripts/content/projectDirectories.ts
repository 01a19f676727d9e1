import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const PROJECT_DIRECTORIES = {
  contentDirectory: path.join(ROOT_DIRECTORY, 'content'),
  builtinDirectory: path.join(ROOT_DIRECTORY, 'assets/media/builtin'),
  importedDirectory: path.join(ROOT_DIRECTORY, 'assets/media/imported'),
  generatedDirectory: path.join(ROOT_DIRECTORY, 'generated'),
  cacheDirectory: path.join(ROOT_DIRECTORY, '.cache/media-sources'),
};
