import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from './tone';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from './errorMessages';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';
import { TONE_COLORS } from './tone';

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Spans the screen under the header instead of being a rounded box. */
  isBanner?: boolean;
  trailing?: ReactNode;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = Info,
  isBanner,
  trailing,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = tone === 'neutral' ? colors.surface : colors[background];
  return (
    <Row
      role={tone === 'loss' ? 'alert' : undefined}
      gap="sm"
      align={title || children ? 'flex-start' : 'center'}
      style={[isBanner ? styles.banner : styles.box, { backgroundColor }]}
    >
      <Icon icon={icon} size={title ? 20 : 16} color={foreground} />
      <Column fill gap="xs" align="flex-start">
        {title ? (
          <Text variant="bodyStrong" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={title && tone !== 'neutral' ? 'text' : foreground}>
          {message}
        </Text>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

export interface ErrorNoticeProps extends Pick<NoticeProps, 'isBanner'> {
  error: unknown;
}

/** The inline message for a failed submit. Renders nothing without an error. */
export function ErrorNotice({ error, isBanner }: ErrorNoticeProps): ReactNode {
  return error ? <Notice isBanner={isBanner} tone="loss" icon={CircleAlert} message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  box: { borderRadius: RADIUS.card, padding: SPACING.md },
});
