import { COMMANDS } from './commands.js';
import { SETTINGS } from './settings.js';

export const PROGRAM = 'fitness-benchmark-tracker';

// An option with no `value` is a switch.
const optionSyntax = (flag, { value }) => (value ? `--${flag} ${value}` : `--${flag}`);

const syntaxOf = ({ name, operands = [], options = {} }) => {
  const flags = Object.entries(options).map(([flag, option]) =>
    option.required ? optionSyntax(flag, option) : `[${optionSyntax(flag, option)}]`,
  );
  return [name, ...operands, ...flags].join(' ');
};

export const usageOf = (command) => `${PROGRAM} ${syntaxOf(command)}`;

const section = (title, rows) => {
  const width = Math.max(...rows.map(([label]) => label.length));
  const lines = rows.map(([label, about]) => `  ${label.padEnd(width)}  ${about}`);
  return rows.length > 0 && [title, ...lines].join('\n');
};

const settingsSection = (names) =>
  section(
    'Settings (environment variables):',
    names.map((name) => [name, SETTINGS[name].about]),
  );

const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');

export const overallHelp = () =>
  paragraphs(
    `Usage: ${PROGRAM} COMMAND`,
    section(
      'Commands:',
      COMMANDS.map(({ name, operands = [], summary }) => [[name, ...operands].join(' '), summary]),
    ),
    settingsSection(Object.keys(SETTINGS)),
    `For more on one command: ${PROGRAM} COMMAND --help`,
  );

export const commandHelp = (command) =>
  paragraphs(
    `Usage: ${usageOf(command)}`,
    `${command.summary}.\n${command.details}`,
    section(
      'Options:',
      Object.entries(command.options ?? {}).map(([flag, option]) => [
        optionSyntax(flag, option),
        option.about,
      ]),
    ),
    settingsSection(command.settings),
  );
