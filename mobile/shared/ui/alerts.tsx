import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AlertNotificationRoot, Toast } from 'react-native-alert-notification';
import { FONTS, LIGHT, TYPE_SCALE } from '../theme/tokens';

const COLOURS = {
  label: LIGHT['on-live'],
  card: LIGHT.success,
  overlay: LIGHT.scrim,
  success: LIGHT.gold,
  danger: LIGHT.gold,
  warning: LIGHT.gold,
  info: LIGHT.gold,
};
const TEXT = { fontFamily: FONTS.strong, fontSize: TYPE_SCALE.title[0], padding: 6 };

export function AlertHost({ children }: { children: ReactElement }) {
  return (
    <AlertNotificationRoot colors={[COLOURS, COLOURS]} toastConfig={{ textBodyStyle: TEXT }}>
      {children}
    </AlertNotificationRoot>
  );
}

export function showAlert(message: string): void {
  Toast.show({ textBody: message, autoClose: 2000 + message.length * 50, onPress: Toast.hide });
  AccessibilityInfo.announceForAccessibility(message);
}
