import type { ModelFile } from '../../core/modelFiles';

/** Model and configuration. The MD5 digests are those of the repository's own index, voices.json. */
const PIPER_MODELS = {
  'en_US-ljspeech-medium': [
    { bytes: 63531379, digest: 'sha256:6f52a751e2349abe7a76735eb09dc1875298c77ea2342ffd2fef79ff81b87f22' },
    { bytes: 4972, digest: 'sha256:141d612cc0a95ed7efc1ca936b845c2364967f2e9217c5dbfcf69fc4d6c65860' },
  ],
  'es_ES-sharvard-medium': [
    { bytes: 76753841, digest: 'md5:f1c228def498dbfefe3b946369510748' },
    { bytes: 6160, digest: 'md5:aa08e0069d839544e3384e39cc9f8b98' },
  ],
  'fr_FR-siwis-medium': [
    { bytes: 63221984, digest: 'md5:bb8456dcd54ce8143ee62c19bf2d4b41' },
    { bytes: 6369, digest: 'md5:9b6d1fac88510aa90c0cfc5a74e224fe' },
  ],
  'de_DE-thorsten-medium': [
    { bytes: 63221984, digest: 'md5:e2fe077168bfe802e951e717dfa85873' },
    { bytes: 6455, digest: 'md5:dac4f7530c978753aeb40f214245659f' },
  ],
  'it_IT-paola-medium': [
    { bytes: 63221984, digest: 'md5:a30ce2075673dad72e1b80847ba47543' },
    { bytes: 6114, digest: 'md5:f1cd952cef30216fe657e162f3404512' },
  ],
} as const;
export type PiperModel = keyof typeof PIPER_MODELS;

export function piperFiles(name: PiperModel): [ModelFile, ModelFile] {
  const [onnx, config] = PIPER_MODELS[name];
  const repo = 'rhasspy/piper-voices';
  const path = `${name.slice(0, 2)}/${name.replaceAll('-', '/')}/${name}.onnx`;
  return [
    { repo, path, ...onnx },
    { repo, path: `${path}.json`, ...config },
  ];
}

const KOKORO_REPO = 'onnx-community/Kokoro-82M-v1.0-ONNX';

export const KOKORO_MODEL: ModelFile = {
  repo: KOKORO_REPO,
  path: 'onnx/model.onnx',
  bytes: 325532232,
  digest: 'sha256:8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
};

export const KOKORO_TOKENIZER: ModelFile = {
  repo: KOKORO_REPO,
  path: 'tokenizer.json',
  bytes: 3497,
  digest: 'sha256:77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34',
};

/** Kokoro's makers ship its voice files in this package too, under the same paths. */
export const KOKORO_PACKAGE = 'kokoro-js@1.2.1';

const KOKORO_STYLES = {
  af_bella: 'f69d836209b78eb8c66e75e3cda491e26ea838a3674257e9d4e5703cbaf55c8b',
  af_heart: 'd583ccff3cdca2f7fae535cb998ac07e9fcb90f09737b9a41fa2734ec44a8f0b',
  am_fenrir: 'c27989f741f7ee34d273a39d8a595cc0837d35f5ced9a29b7cc162614616df43',
  am_michael: '1d1f21dd8da39c30705cd4c75d039d265e9bc4a2a93ed09bc9e1b1225eb95ba1',
  bf_emma: '669fe0647f9dd04fcab92f1439a40eeb4c8b4ab1f82e4996fe3d918ce4a63b73',
  ef_dora: 'f66ec66bd295acb18372e37008533a9a3228483ccd294e7538d5d9294ac9a532',
  em_alex: '27809e9eafdcbcfff90a3016c697568676531de2a2c39cee29c96c7bd6b83e95',
  ff_siwis: 'a35f5675ad08948e326ae75fd0ea16ba5d0042e4f76b5f3d1df77d0a48c54861',
  hf_alpha: '040be6a4425411cc01fda5fd06693c76bfa78572632852bc8cda9c99232ffb56',
  if_sara: '409b69248798fcdc2542330c76953d230710f19b057e59cb82fdc3c4cf71265c',
  im_nicola: 'bc578e510d52a96d6940d46f12e96d7b3df00905dbea075113226d100e6e1ab0',
};
export type KokoroStyle = keyof typeof KOKORO_STYLES;

export const kokoroStyleFile = (name: KokoroStyle): ModelFile => ({
  repo: KOKORO_REPO,
  path: `voices/${name}.bin`,
  bytes: 522240,
  digest: `sha256:${KOKORO_STYLES[name]}`,
});
