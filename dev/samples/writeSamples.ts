// Rewrites pictures/: node -r @swc-node/register dev/samples/writeSamples.ts
import {execFileSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {renderSample} from './renderSample';
import {getSamplePath} from './samplePath';
import {SAMPLES, VIDEO_SAMPLE} from './samples';

const writeSamples = async (): Promise<void> => {
  for (const sample of SAMPLES) {
    await writeFile(getSamplePath(sample.fileName), await renderSample(sample));
  }
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y'],
    ...['-loop', '1', '-framerate', '15', '-t', '3'],
    ...['-i', getSamplePath(SAMPLES[0].fileName)],
    '-vf',
    'crop=1920:1440:64+40*sin(t*2):48+30*cos(t*1.5),scale=1440:1080,format=yuv420p',
    ...['-c:v', 'libx264', '-crf', '25', '-g', '15', '-movflags', 'faststart'],
    getSamplePath(VIDEO_SAMPLE.fileName),
  ]);
};

writeSamples();
