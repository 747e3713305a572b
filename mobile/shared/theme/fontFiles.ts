/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through require */
import Feather from '@expo/vector-icons/Feather';
import { FONTS } from './tokens';

export const FONT_FILES = {
  ...Feather.font,
  [FONTS.serif]: require('../fonts/CormorantGaramond_600SemiBold.ttf'),
  [FONTS.flourish]: require('../fonts/CormorantGaramond_500Medium_Italic.ttf'),
  [FONTS.sans]: require('../fonts/Jost_400Regular.ttf'),
  [FONTS.strong]: require('../fonts/Jost_500Medium.ttf'),
  [FONTS.mono]: require('../fonts/JetBrainsMono_500Medium.ttf'),
};
