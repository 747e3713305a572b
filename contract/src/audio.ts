/** Narration is 48 kbit/s MP3. */
export const AUDIO_BYTES_PER_SEC = 6000;

/** Where the timings of an audio URL are served. */
export const trackUrlOf = (audioUrl: string) => audioUrl.replace('.mp3', '.json');
