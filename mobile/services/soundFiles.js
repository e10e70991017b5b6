// Made by scripts/makeSounds.js.
export const SOUND_FILES = {
  count: require('../assets/sounds/count.wav'),
  start: require('../assets/sounds/start.wav'),
  mark: require('../assets/sounds/mark.wav'),
  end: require('../assets/sounds/end.wav'),
  record: require('../assets/sounds/record.wav'),
};
