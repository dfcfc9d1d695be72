import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from './theme';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

const VARIANT_COLORS = {
  primary: { background: 'accentFill', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  destructive: { background: 'lossTint', foreground: 'loss' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  /** When it returns a promise, the button shows progress, ignores further taps and reports a rejection. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Replaces `icon` with other art, such as a provider's logo. */
  leading?: ReactNode;
  isDisabled?: boolean;
  /** Shows progress for work that did not start from this button. */
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isDisabled,
  isBusy,
  fill,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { run, isPending } = usePendingAction(isBusy ? undefined : onPress);
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasProgress = isPending || isBusy;
  return (
    <Touchable
      aria-label={label}
      aria-busy={hasProgress}
      disabled={isDisabled}
      onPress={run}
      style={[styles.button, fill && styles.fill, { backgroundColor: colors[background] }]}
    >
      {hasProgress ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        (leading ?? (icon && <Icon icon={icon} size={18} color={foreground} />))
      )}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  color?: ColorName;
  trailingIcon?: LucideIcon;
  /** The accessible name, when `label` alone is unclear. */
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'accentText',
  trailingIcon,
  accessibilityLabel,
}: TextButtonProps): ReactNode {
  const { run, isPending } = usePendingAction(onPress);
  return (
    <Touchable aria-label={accessibilityLabel} disabled={isPending} onPress={run} style={styles.textButton}>
      <Text variant="secondaryMedium" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

export interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({ label, onPress, isDisabled, ...iconProps }: IconButtonProps): ReactNode {
  const { run } = usePendingAction(onPress);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={run} style={styles.iconButton}>
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fill: { alignSelf: 'stretch', flex: 1 },
  iconButton: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  textButton: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});
