import { delimiter } from 'node:path';
import { run } from './run';

const KOTLIN = 'node_modules/kotlin-compiler';

export const TRIPWIRE = 'android/app/src/main/java/app/prayerroutine/tripwire';

/** Compiles the tripwire with other sources for a plain JVM, and runs a class. */
export function runWithTripwire(sources: string, mainClass: string): string {
  const classes = `build/kotlin/${mainClass}`;
  const libraries = ['kotlin-stdlib', 'kotlin-test'].map(
    name => `${KOTLIN}/lib/${name}.jar`,
  );
  run('java', [
    ...['-jar', `${KOTLIN}/lib/kotlin-compiler.jar`, '-Werror', '-no-stdlib'],
    ...['-cp', libraries.join(delimiter), '-d', classes, TRIPWIRE, sources],
  ]);
  return run('java', [
    ...['-cp', [classes, ...libraries].join(delimiter)],
    `app.prayerroutine.tripwire.${mainClass}`,
  ]);
}
