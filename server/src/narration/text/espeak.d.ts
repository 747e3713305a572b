declare module '@echogarden/espeak-ng-emscripten' {
  interface Worker {
    set_voice(name: string): number;
    /** Points at a NUL-ended string in the module's memory. */
    convert_to_phonemes(text: string, useIpa: boolean): { ptr: number };
  }
  export default function load(): Promise<{ eSpeakNGWorker: new () => Worker; HEAPU8: Uint8Array }>;
}
