#!/usr/bin/env node
import { program } from 'commander';
import { OperatorError } from './errors.js';

// A command is loaded when it is chosen, because settings are read on import.
const command =
  (name) =>
  async (...parameters) =>
    (await import(`./commands/${name}.js`)).run(...parameters);

program.name('social-work-documentation').description('Shared case documentation for social-care teams.');
program.command('start').description('run the server').action(command('start'));
program.command('demo').description('run a throw-away organisation with invented cases').action(command('demo'));

await program.parseAsync().catch((error) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
