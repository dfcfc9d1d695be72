import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from './theme';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Drawn in a tile. `leading` takes other art, such as an avatar. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. Pass null for neither. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  hasDivider?: boolean;
}

/** A full-width row with its own edge padding. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasDivider = true,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { run } = usePendingAction(onPress);
  const style = [styles.row, hasDivider && styles.divider, { borderColor: colors.border }];
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={icon} size={18} color={titleColor ?? 'accentText'} />
        </View>
      )}
      {leading}
      <Column fill>
        <Text variant="bodyMedium" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} color="textMuted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={run} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'hasDivider'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { run } = usePendingAction(() => onChange(!value));
  const trackColor = { false: colors.textMuted, true: colors.accentFill };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={run}
          trackColor={trackColor}
          thumbColor="#ffffff"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  tile: { alignItems: 'center', borderRadius: RADIUS.input, height: 36, justifyContent: 'center', width: 36 },
});
