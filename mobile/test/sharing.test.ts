import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharePicture } from '@/shared/platform/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const share = () => sharePicture({ view: {}, widthPx: 1080, heightPx: 1920, name: 'Lisbon' });

test.each([2, 2.75, 3])('the card is 1080×1920 pixels at a pixel ratio of %d', async (ratio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
  captureRef.mockResolvedValue('/card.png');
  await share();
  const { width, height } = captureRef.mock.lastCall[1];
  const pixelsPerUnit = Platform.OS === 'ios' ? ratio : 1;
  expect(width * pixelsPerUnit).toBeCloseTo(1080, 9);
  expect(height * pixelsPerUnit).toBeCloseTo(1920, 9);
});

test.each(['/card.png', 'file:///card.png'])('%s is shared as a file URL', async (path) => {
  captureRef.mockResolvedValue(path);
  await share();
  expect(shareAsync.mock.lastCall[0]).toBe('file:///card.png');
});
