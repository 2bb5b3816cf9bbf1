import { Command, CommanderError, InvalidArgumentError } from 'commander';

import { EditorError } from './terminal.js';

const DGT_LIST_PAGE =
  'https://www.dgt.es/nuestros-servicios/tu-vehiculo/vehiculos-de-movilidad-personal-vmp/';
const EXIT_FAILED = 1;
const EXIT_MISUSED = 2;

const CLOSING_HELP = `
Settings come from the environment or .env: EXPO_PUBLIC_SUPABASE_URL and SUPABASE_SECRET_KEY name the project,
and CONTENT_SIGNING_KEY signs its releases.
Exit codes: 0 done or nothing to do, ${EXIT_FAILED} refused or failed, ${EXIT_MISUSED} wrong usage.
The guide is docs/editing-content.md.`;

function versionNumber(text) {
  if (/^[1-9]\d*$/.test(text) && Number.isSafeInteger(Number(text))) return Number(text);
  throw new InvalidArgumentError('Expected a version number, such as 3, below 2^53.');
}

const program = new Command('npm run content --')
  .description(
    "Rodavía's content tool: imports and exports the catalog, and checks, builds and publishes the content.",
  )
  .option('--content <dir>', 'the content folder', 'content')
  .configureHelp({ showGlobalOptions: true })
  .addHelpText('after', CLOSING_HELP)
  .showHelpAfterError('Add --help to see the usage.')
  .exitOverride();

/**
 * A command is loaded only when it runs, from the file of its name in commands/. Its function takes the arguments
 * and then every option, and returns its closing words.
 */
const command = (usage, functionName, description) =>
  program
    .command(usage)
    .description(description)
    .action(async function () {
      const { [functionName]: run } = await import(`./commands/${this.name()}.js`);
      console.log(await run(...this.processedArgs, this.optsWithGlobals()));
    });

const publishingCommand = (...definition) =>
  command(...definition)
    .option('--dry-run', 'show the difference and publish nothing')
    .option('-y, --yes', 'answer yes to any question');

command('export <file.csv>', 'exportCatalog', 'write the catalog as a spreadsheet')
  .option('--decimal-point', 'write 14.5 with commas between cells, in place of 14,5 with semicolons')
  .option('-y, --yes', 'replace the file without asking');
command('import <file.csv>', 'importCsv', "merge DGT's list, or an exported spreadsheet, into the catalog")
  .option('--date <yyyy-mm-dd>', "the list's date, unless it is in the file's name")
  .option('--source <address>', 'where the list came from', DGT_LIST_PAGE)
  .option('--remove-absent', 'remove the vehicles that an exported spreadsheet no longer has')
  .option('--dry-run', 'report the changes and write nothing')
  .option('--json', 'print the vehicles read as a JSON array, and write nothing')
  .option('-y, --yes', 'answer yes to any question');
command(
  'check [bundle.json]',
  'check',
  "validate the content folder, or a built bundle, with the app's validator",
);
command('build', 'build', 'write the manifest, bundle and photos to a folder, with no server')
  .requiredOption('--out <dir>', 'the folder to write to')
  .option('--bundle-version <number>', "the bundle's version", versionNumber, 1);
command('keygen', 'keygen', 'make a pair of signing keys, and print them as lines for .env');
publishingCommand('publish', 'publish', 'make the content folder live as the next version').option(
  '--overwrite',
  'undo published changes that this folder lacks',
);
publishingCommand('rollback', 'rollback', "publish an earlier version's content as a new version").argument(
  '<version>',
  'the version to go back to',
  versionNumber,
);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_MISUSED;
  } else {
    // The file system's own messages already name the path and the cause.
    console.error(error instanceof EditorError || error.syscall ? `error: ${error.message}` : error);
    process.exitCode = EXIT_FAILED;
  }
}
