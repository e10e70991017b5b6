import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { shareCsv } from '../services/share';
import { useReader } from './api';
import { useLoadUnit } from './units';

const NOT_WRITTEN = 'The file could not be made on this phone. Free some space, then try again.';

/** Fetches a spreadsheet and hands it to the phone. It changes nothing, and is never cached. */
const useExport = (path) => {
  const api = useReader();
  const unit = useLoadUnit();
  // `isPending` lags a render behind, and Android refuses a second share sheet.
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async () => {
      const sheet = await api.get(path, { unit });
      await shareCsv(sheet).catch((cause) => {
        throw new Error(NOT_WRITTEN, { cause });
      });
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });

  const run = () => {
    if (!isRunning.current) mutate();
    isRunning.current = true;
  };
  return { run, busy: isPending, error };
};

export const useExportQuarter = (cycleId) => useExport(`staff/exports/${cycleId}`);

export const useExportMine = () => useExport('me/export');
