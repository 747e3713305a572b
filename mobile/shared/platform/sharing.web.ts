import { captureRef } from 'react-native-view-shot';
import type * as native from './sharing';

/** Closing the share sheet is not a failure. */
const openShareSheet = (data: ShareData) =>
  navigator
    .share(data)
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));

export const sharePicture: typeof native.sharePicture = async ({ view, widthPx, heightPx, name }) => {
  const uri = await captureRef(view, { format: 'png', result: 'data-uri', width: widthPx, height: heightPx });
  const file = new File([await (await fetch(uri)).blob()], `${name}.png`, { type: 'image/png' });
  if (navigator.canShare?.({ files: [file] })) return openShareSheet({ files: [file] });
  Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
};

export const shareText: typeof native.shareText = async (text) => {
  if (navigator.canShare?.({ text })) return openShareSheet({ text }).then(() => 'shared');
  await navigator.clipboard.writeText(text);
  return 'copied';
};
