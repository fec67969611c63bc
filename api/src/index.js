#!/usr/bin/env node
import { program } from 'commander';
import { explainToOperator } from './utils/explainToOperator.js';
import { release } from './utils/release.js';

// A command is loaded when it is chosen, because settings are read on import.
const command =
  (name) =>
  async (...parameters) =>
    (await import(`./commands/${name}.js`)).run(...parameters);

const settingsHelp = `
Settings come from the environment, or from a file .env in the current folder:
  PORT               3000
  HOST               127.0.0.1
  DATA_DIR           ./data
  DATABASE_URL       postgres://user:password@host/database; unset, the database is embedded
  BACKUP_DIR         DATA_DIR/backups
  BACKUP_KEEP        7 nightly backups; 0 makes none
  TRUST_PROXY        the reverse proxy's address, or "loopback"
  SETUP_CODE         the code in the set-up link; unset, it is random
  LOG_REQUESTS       false
  HEARTBEAT_SECONDS  20`;

program.name('social-work-documentation').description('Shared case documentation for social-care teams.').version(release);
program.addHelpText('after', settingsHelp);
program.command('start').description('run the server').action(command('start'));
program.command('demo').description('run a throw-away organisation with invented cases').action(command('demo'));
program
  .command('backup')
  .description('write database and files to one archive, also while the server runs')
  .argument('[archive]', 'the file or folder to write to; BACKUP_DIR by default')
  .action(command('backup'));
program
  .command('restore')
  .description('check an archive, then load it into an empty installation')
  .argument('<archive>', 'a file made by a backup')
  .option('--check', 'only check the archive')
  .action(command('restore'));
program
  .command('reset-password')
  .description('give someone who is locked out a one-time password')
  .argument('<email>', "the account's e-mail address")
  .action(command('resetPassword'));

await program.parseAsync().catch((error) => {
  console.error(explainToOperator(error) ?? error);
  process.exit(1);
});
