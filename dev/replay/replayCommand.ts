import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {replayFixes} from './replayFixes';

const parseFix = (line: string, lineNumber: number): LocationFix => {
  try {
    // A null field is what a receiver without a position reports,
    // so it is left for the recorder to drop.
    const {t, lat, lon, altM = null, accuracyM} = JSON.parse(line);
    const fix = {t, lat, lon, altM, accuracyM};
    for (const [name, value] of Object.entries(fix)) {
      if (typeof value !== 'number' && value !== null) {
        throw new Error(`"${name}" must be a number`);
      }
    }
    return fix;
  } catch (error) {
    throw new Error(`Line ${lineNumber}: ${(error as Error).message}`);
  }
};

const replayFile = (filePath?: string): string => {
  if (!filePath) {
    throw new Error('Usage: npm run -s replay -- FILE');
  }
  const fixes = readFileSync(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
    'utf8',
  )
    .split('\n')
    .map(line => line.trim())
    .flatMap((line, index) => (line ? [parseFix(line, index + 1)] : []));
  const {distanceM, elevationGainM} = replayFixes(fixes);
  return JSON.stringify({
    distanceM: Number(distanceM.toFixed(1)),
    elevationGainM: Number(elevationGainM.toFixed(1)),
  });
};

try {
  console.log(replayFile(process.argv[2]));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
