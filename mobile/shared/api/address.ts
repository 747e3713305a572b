import Constants from 'expo-constants';
import { Platform } from 'react-native';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];

/** The build's setting; else the server of the web page, or the computer that serves a development build. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL ||
  (Platform.OS === 'web' ? window.location.origin : `http://${developmentHost ?? 'localhost'}:8080`)
).replace(/\/$/, '');

export const serverUrl = (path: string) => SERVER_URL + path;
