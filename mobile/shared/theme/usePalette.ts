import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from './tokens';

/** For what takes a colour as a value: icons, SVG and native controls. */
export const usePalette = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
