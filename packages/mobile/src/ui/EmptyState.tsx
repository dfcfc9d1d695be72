import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { getErrorMessage } from './errorMessages';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { SPACING, useTheme } from './theme';

export interface EmptyStateProps {
  title: string;
  message: string;
  /** Drawn in a disc. `art` takes a larger illustration. */
  icon?: LucideIcon;
  art?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, art, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      {art}
      {icon && (
        <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
          <Icon icon={icon} size={32} color="accentText" />
        </View>
      )}
      <Column gap="sm">
        <Text role="heading" variant={art ? 'title' : 'header'} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

export interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} title="This didn't load" message={getErrorMessage(error)}>
      <Button label="Retry" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineState(): ReactNode {
  return (
    <EmptyState
      icon={WifiOff}
      title="You're offline"
      message="This loads by itself as soon as you're connected again."
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: 64, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  disc: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: 36,
    height: 72,
    justifyContent: 'center',
    width: 72,
  },
});
