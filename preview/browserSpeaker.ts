import bell from '../android/app/src/main/res/raw/bell.ogg?url';
import pad from '../android/app/src/main/res/raw/pad.ogg?url';
import rain from '../android/app/src/main/res/raw/rain.ogg?url';
import stream from '../android/app/src/main/res/raw/stream.ogg?url';
import type { Speaker } from '../src/native/speaker';

const LOOPS = { rain, pad, stream };

export const browserSpeaker: Speaker = {
  async startLoop(name) {
    const audio = Object.assign(new Audio(LOOPS[name]), {
      loop: true,
      volume: 0,
    });
    await audio.play();
    return {
      setVolume(volume) {
        audio.volume = volume;
      },
      stop: () => audio.pause(),
    };
  },
  ringBell: () => new Audio(bell).play(),
};
