import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useSignIn } from '../context/SignInContext';
import { shareCsv } from '../services/share';
import { useReader } from './api';
import { useLoadUnit } from './units';

const NOT_SHARED =
  'This phone could not save or share the file. Check its free space, then try again.';

/** Fetches a spreadsheet and hands it to the phone. It changes nothing, and is never cached. */
const useExport = (path) => {
  const api = useReader();
  const { hasEnded } = useSignIn();
  const unit = useLoadUnit();
  // `isPending` lags a render behind, and Android refuses a second share sheet.
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async () => {
      const sheet = await api.get(path, { unit });
      if (hasEnded()) return;
      await shareCsv(sheet).catch((cause) => {
        throw new Error(NOT_SHARED, { cause });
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
