import accounts from './commands/accounts.js';
import database from './commands/database.js';
import servers from './commands/servers.js';
import spreadsheets from './commands/spreadsheets.js';

/** `run` gets the operands, then the options, and may return a report to print. */
export const COMMANDS = [...servers, ...spreadsheets, ...accounts, ...database];
