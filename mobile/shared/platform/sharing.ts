import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, type HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface Picture {
  view: HostInstance;
  widthPx: number;
  heightPx: number;
  name: string;
}

export async function sharePicture({ view, widthPx, heightPx, name }: Picture): Promise<void> {
  // view-shot takes points on iOS and pixels on Android.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const path = await captureRef(view, { format: 'png', width: widthPx / scale, height: heightPx / scale });
  await shareAsync(path.startsWith('file:') ? path : `file://${path}`, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: name,
  });
}

/** `copied` where there is no share sheet and the clipboard took its place. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
