import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_FILES } from './soundFiles';

// Over the member's music and not instead of it, and whatever the silent switch says.
const MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

// iOS would otherwise close its audio session after each sound, which can cut off the next.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

let players = null;

// The mode comes first: a sound played under iOS's default one stops the music.
const load = async () => {
  await setAudioModeAsync(MODE);
  return Object.fromEntries(
    Object.entries(SOUND_FILES).map(([name, file]) => [
      name,
      createAudioPlayer(file, PLAYER_OPTIONS),
    ]),
  );
};

const loaded = () =>
  (players ??= load().catch((error) => {
    players = null;
    throw error;
  }));

const playFromStart = async (name) => {
  const player = (await loaded())[name];
  // A player that has finished stays at its end.
  await player.seekTo(0);
  player.play();
};

// A phone that cannot play, as during a call, just stays quiet.
export const sound = {
  /** Loads the sounds, so that the first one is not late. */
  prepare: () => void loaded().catch(() => {}),
  play: (name) => void playFromStart(name).catch(() => {}),
};
