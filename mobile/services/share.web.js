let lastAddress = null;

export const discardExports = async () => {
  if (lastAddress) URL.revokeObjectURL(lastAddress);
  lastAddress = null;
};

/** A browser has no share sheet to count on, so it downloads the file. */
export const shareCsv = async ({ fileName, csv }) => {
  await discardExports();
  lastAddress = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href: lastAddress, download: fileName }).click();
};
