import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { inModalTurn } from './modalTurns';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** An export holds personal data, so it stays on the phone only until the next, or a sign-out. */
export const discardExports = async () => {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
};

/** Opens the share sheet. The file outlives it, as Android's receiving app reads it afterwards. */
export const shareCsv = async ({ fileName, csv }) => {
  await discardExports();
  const folder = exportsFolder();
  folder.create();
  const file = new File(folder, fileName);
  file.write(csv);
  await inModalTurn(() => shareAsync(file.uri, { ...CSV, dialogTitle: fileName }));
};
