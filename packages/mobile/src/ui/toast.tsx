import type { ReactNode } from 'react';
import type { ToastConfigParams } from 'react-native-toast-message';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errorMessages';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

const VISIBLE_MS = 3000;
const VISIBLE_WITH_ACTION_MS = 7000;

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

const TOAST_ICONS = {
  success: { icon: CircleCheck, color: 'gain' },
  info: { icon: Info, color: 'textMuted' },
  error: { icon: CircleAlert, color: 'loss' },
} as const;

export interface ToastOptions {
  type?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, { type = 'success', action }: ToastOptions = {}): void {
  const visibilityTime = action || type !== 'success' ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS;
  Toast.show({ type: 'message', text1: message, props: { type, action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { type: 'error' });
}

function ToastMessage({
  text1,
  isVisible,
  hide,
  props: { type = 'success', action },
}: ToastConfigParams<ToastOptions>): ReactNode {
  const { colors } = useTheme();
  function runAction(): void {
    hide();
    action?.onPress();
  }
  return (
    <Row
      gap="md"
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
    >
      <Icon size={18} {...TOAST_ICONS[type]} />
      <Text variant="secondaryMedium" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG = { message: (params: ToastConfigParams<ToastOptions>) => <ToastMessage {...params} /> };

/** Render one at the root and one inside each `Modal`, which covers the root's. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return <Toast config={TOAST_CONFIG} type="message" position="bottom" bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  toast: { borderRadius: RADIUS.card, borderWidth: 1, marginHorizontal: SPACING.lg, paddingHorizontal: SPACING.lg },
});
