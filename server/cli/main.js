#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { COMMANDS } from './commands.js';
import { commandHelp, overallHelp, PROGRAM, usageOf } from './help.js';

const readArguments = (command, args) => {
  const wrongUse = (problem) => new Error(`${problem}\nUsage: ${usageOf(command)}`);
  const { operands = [], options = {} } = command;
  const known = Object.entries(options).map(([name, { value }]) => [
    name,
    { type: value ? 'string' : 'boolean' },
  ]);
  let parsed;
  try {
    const help = { type: 'boolean', short: 'h' };
    const config = { ...Object.fromEntries(known), help };
    parsed = parseArgs({ args, options: config, allowPositionals: true });
  } catch (error) {
    // Node's further sentences are about its own syntax, and the usage line is of more help.
    throw wrongUse(`${error.message.split(/\.\s/)[0]}.`);
  }
  const { values, positionals } = parsed;
  if (values.help) return parsed;

  const missing =
    operands.find((_, index) => !positionals[index]) ??
    Object.entries(options)
      .filter(([name, { required }]) => values[name] === '' || (required && !values[name]))
      .map(([name, { value }]) => `--${name} ${value}`)
      .at(0);
  if (missing) throw wrongUse(`${missing} is missing.`);
  if (positionals.length > operands.length) {
    const extra = positionals[operands.length];
    throw wrongUse(`“${extra}” was not expected. Put quotes around a value that has spaces.`);
  }
  for (const [name, { choices }] of Object.entries(options)) {
    if (choices && name in values && !choices.includes(values[name])) {
      throw wrongUse(`--${name} is “${values[name]}”. Use ${choices.join(' or ')}.`);
    }
  }
  return parsed;
};

const main = async ([name, ...args]) => {
  if ([undefined, 'help', '--help', '-h'].includes(name)) return overallHelp();
  const command = COMMANDS.find((each) => each.name === name);
  if (!command) throw new Error(`There is no command “${name}”. See ${PROGRAM} --help.`);
  const { values, positionals } = readArguments(command, args);
  if (values.help) return commandHelp(command);
  // Databases and backups hold members' data, so every file made from here on is the owner's alone.
  process.umask(0o077);
  return command.run(...positionals, values);
};

const isBug = (error) => !error.code && [TypeError, ReferenceError].includes(error.constructor);

try {
  const report = await main(process.argv.slice(2));
  if (report) console.log(report);
} catch (error) {
  console.error(isBug(error) ? error.stack : error.message);
  process.exitCode = 1;
}
