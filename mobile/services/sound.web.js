import { SOUND_FILES } from './soundFiles';

const players = new Map();

const playerOf = (name) => {
  if (!players.has(name)) players.set(name, new Audio(SOUND_FILES[name]));
  return players.get(name);
};

// Not expo-audio, whose web player lets a browser's refusal to play escape as an unhandled error.
export const sound = {
  prepare: () => Object.keys(SOUND_FILES).forEach(playerOf),
  play: (name) => {
    const player = playerOf(name);
    player.currentTime = 0;
    player.play().catch(() => {});
  },
};
