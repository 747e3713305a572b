import { AUDIO_BYTES_PER_SEC } from '@city-stories/contract';

export const MP3_SAMPLE_RATE = 24_000;
export const MP3_KBITS = 48;

/** At this rate every frame has the same size, so a time is a byte offset. */
const FRAME_BYTES = 144;

export const bytesOfSeconds = (seconds: number) =>
  Math.ceil((seconds * AUDIO_BYTES_PER_SEC) / FRAME_BYTES) * FRAME_BYTES;

export const secondsOfBytes = (bytes: number) => bytes / AUDIO_BYTES_PER_SEC;

/** An ID3v2.3 tag of exactly this size: a note that a machine speaks, then padding. */
export function id3Tag(bytes: number): Buffer {
  const tag = Buffer.alloc(bytes);
  const note = '\0eng\0Machine-generated voice';
  tag.write('ID3\x03');
  [21, 14, 7, 0].forEach((shift, index) => (tag[6 + index] = ((bytes - 10) >> shift) & 0x7f));
  tag.write('COMM', 10);
  tag.writeUInt32BE(note.length, 14);
  tag.write(note, 20);
  return tag;
}
