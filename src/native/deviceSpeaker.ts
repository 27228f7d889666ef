import Sound from 'react-native-sound';
import type { Speaker } from './speaker';

/** `Playback` is the media volume; the category is read at load and at play. */
const playAsMedia = (mixWithOthers: boolean): void =>
  Sound.setCategory('Playback', mixWithOthers);

function load(name: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    playAsMedia(true);
    const sound: Sound = new Sound(`${name}.ogg`, Sound.MAIN_BUNDLE, error =>
      error ? reject(error) : resolve(sound),
    );
  });
}

export const deviceSpeaker: Speaker = {
  async startLoop(name) {
    const sound = await load(name);
    // Taking audio focus is what pauses the loop during a call.
    playAsMedia(false);
    sound.setNumberOfLoops(-1).setVolume(0).play();
    return {
      setVolume: volume => sound.setVolume(volume),
      stop: () => sound.release(),
    };
  },

  async ringBell() {
    const sound = await load('bell');
    sound.play(() => sound.release());
  },
};
