import { parseArgs } from 'node:util';
import { buildContent, formatBuildSummary } from './content/buildContent';
import { runCommand } from './content/cli';
import { PROJECT_DIRECTORIES } from './content/projectDirectories';

runCommand(() => {
  const { values } = parseArgs({ options: { builtin: { type: 'boolean' } } });
  const importedDirectory = values.builtin ? null : PROJECT_DIRECTORIES.importedDirectory;
  console.log(formatBuildSummary(buildContent({ ...PROJECT_DIRECTORIES, importedDirectory })));
});
