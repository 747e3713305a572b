#!/usr/bin/env node
import { LANGUAGES, STANDARD_VOICE } from '@city-stories/contract';
import { Command } from 'commander';
import { version } from '../../package.json';
import { OperatorError, Refusal } from './core/errors';

// Each command loads its own code, so that --help answers at once.
const program = new Command('city-stories')
  .description('Short, true stories about cities, to read and to hear.')
  .version(version)
  .showHelpAfterError('Run "city-stories --help" for the commands.')
  .addHelpText(
    'after',
    '\nSettings such as PORT, DATA_DIR and DATABASE_URL are environment variables: see docs/deployment.md.',
  );

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .option('--no-fetch', 'do not fetch missing voice models')
  .action(async (options) => (await import('./commands/serve')).serve(options));

program
  .command('seeds [cities...]')
  .description('check the seed files of these cities, or of all')
  .action(async (cities) => (await import('./commands/seeds')).checkSeeds(cities));

program
  .command('voices')
  .description('fetch the voice models, and replace damaged files')
  .action(async () => (await import('./commands/voices')).fetchVoices());

program
  .command('render [cities...]')
  .description('render the audio of these cities, or of all; skips what is done')
  .option('--lang <codes...>', 'languages', [...LANGUAGES])
  .option('--voice <ids...>', 'voices', [STANDARD_VOICE])
  .action(async (cities, options) => (await import('./commands/render')).render(cities, options));

const editor = program
  .command('editor')
  .description('review reported chapters on a running server; needs EDITOR_SECRET')
  .option('--server <url>', "the server's address (default: from HOST and PORT)");
const editorCommands = () => import('./commands/editor');
const serverUrl = () => editor.opts<{ server?: string }>().server;

editor
  .command('list')
  .description('list the chapters that wait for review')
  .action(async () => (await editorCommands()).listFlags(serverUrl()));
editor
  .command('show <chapter>')
  .description('print a chapter and why it was reported')
  .action(async (chapter) => (await editorCommands()).showChapter(chapter, serverUrl()));
editor
  .command('restore <chapter>')
  .description('drop its reports and show it to everyone again')
  .action(async (chapter) => (await editorCommands()).decide('restore', chapter, serverUrl()));
editor
  .command('remove <chapter>')
  .description('take it down for everyone; "restore" undoes this')
  .action(async (chapter) => (await editorCommands()).decide('remove', chapter, serverUrl()));

program
  .command('backup <file>')
  .description('save the database to one file; a running embedded one needs EDITOR_SECRET')
  .action(async (file) => (await import('./commands/backup')).backUp(file));

program
  .command('restore <file>')
  .description('load a backup, in place of the embedded database or into an empty PostgreSQL one')
  .action(async (file) => (await import('./commands/backup')).restore(file));

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a folder that cannot be written, says all in its message.
  const isExplained =
    error instanceof OperatorError ||
    error instanceof Refusal ||
    (error instanceof Error && 'syscall' in error);
  console.error(isExplained ? error.message : error);
  process.exit(1);
}
