import { openStaffTool } from './staffSteps.js';

/** From a tab to the score sheet of a class of those members, on that movement. */
export const startClass = async (phone, names, movement) => {
  await openStaffTool(phone, 'Run a class');
  for (const name of names) await phone.tap(new RegExp(`^${name} `), 'checkbox');
  await phone.tap(`Go on with ${names.length}`);
  await phone.tap(movement, 'radio');
};

/** Waits for the words in one member's row. */
export const rowSays = (phone, name, words) => phone.find('group', name).getByText(words).waitFor();
