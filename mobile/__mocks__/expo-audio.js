// Follows expo-audio 57. A mode replaces the last one whole, a finished player stays at its end
// until it is sent back, and before any mode is set iOS stops other audio and obeys the switch.
const SYSTEM_MODE = { playsInSilentMode: false, interruptionMode: 'doNotMix' };
const MODE_DEFAULTS = {
  playsInSilentMode: false,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
};

let mode = SYSTEM_MODE;

/** `played` lists each sound that came out, as `{ source, mode }`. `failure` makes `play` throw. */
export const fakeAudio = { played: [], failure: null };

export const setAudioModeAsync = async (wanted) => {
  await Promise.resolve();
  mode = { ...MODE_DEFAULTS, ...wanted };
};

export const createAudioPlayer = (source) => {
  let isAtEnd = false;
  return {
    seekTo: async (seconds) => {
      if (seconds === 0) isAtEnd = false;
    },
    play: () => {
      if (fakeAudio.failure) throw fakeAudio.failure;
      if (!isAtEnd) fakeAudio.played.push({ source, mode });
      isAtEnd = true;
    },
  };
};
