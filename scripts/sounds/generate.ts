// Writes the bundled sounds. Needs ffmpeg with libvorbis on the PATH.
import { spawnSync } from 'node:child_process';
import { RATE, type Stereo } from './signal';
import { bell, pad, rain, stream } from './voices';

const FOLDER = 'android/app/src/main/res/raw';
const LOOP_LUFS = -24;
const BELL_LUFS = -17;

/** Feeds the sound to ffmpeg and returns its log. */
function ffmpeg([left, right]: Stereo, output: string[]): string {
  const samples = new Float32Array(left.length * 2).map(
    (_, i) => (i % 2 ? right : left)[Math.floor(i / 2)]!,
  );
  const run = spawnSync(
    'ffmpeg',
    ['-y', '-f', 'f32le', '-ar', `${RATE}`, '-ac', '2', '-i', '-', ...output],
    { input: samples, encoding: 'utf8' },
  );
  if (run.status !== 0) {
    throw run.error ?? new Error(run.stderr);
  }
  return run.stderr;
}

for (const [name, voice] of Object.entries({ rain, pad, stream, bell })) {
  const sound = voice();
  const meter = ['-af', 'ebur128=framelog=verbose', '-f', 'null', '-'];
  const loudness = Number(/I:\s+(\S+) LUFS/.exec(ffmpeg(sound, meter))?.[1]);
  const gain = (name === 'bell' ? BELL_LUFS : LOOP_LUFS) - loudness;
  ffmpeg(sound, [
    ...['-af', `volume=${gain}dB`, '-c:a', 'libvorbis', '-q:a', '2'],
    ...['-fflags', '+bitexact', `${FOLDER}/${name}.ogg`],
  ]);
  console.log(`${FOLDER}/${name}.ogg`);
}
