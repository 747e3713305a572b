import { spawnSync } from 'node:child_process';

const ffmpeg = (mp3: Uint8Array, args: string[]) =>
  spawnSync('ffmpeg', ['-nostats', '-f', 'mp3', '-i', '-', ...args, '-'], { input: mp3, maxBuffer: 1 << 28 });

/** Samples at 24 kHz, and whatever the decoder complained of. */
export function decode(mp3: Uint8Array) {
  const { stdout, stderr } = ffmpeg(mp3, ['-v', 'error', '-f', 'f32le']);
  return { samples: new Float32Array(Uint8Array.from(stdout).buffer), errors: stderr.toString() };
}

export function loudnessOf(mp3: Uint8Array) {
  const report = ffmpeg(mp3, ['-af', 'ebur128=peak=true', '-f', 'null']).stderr.toString();
  const figure = (label: string) => Number(new RegExp(`\\n +${label}: +(\\S+)`).exec(report)?.[1]);
  return { lufs: figure('I'), truePeakDb: figure('Peak') };
}
