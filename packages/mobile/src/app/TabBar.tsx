import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { FeatureTab } from '../ui/navigation';

import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export interface TabBarProps extends BottomTabBarProps {
  tabs: FeatureTab[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactNode {
  const { colors } = useTheme();

  function selectTab(index: number, name: string): void {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ name, icon, Badge }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(index, name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {name}
            </Text>
            {Badge && (
              <View style={styles.badge}>
                <Badge />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { left: '54%', position: 'absolute', top: 3 },
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  label: { letterSpacing: -0.3 },
  tab: { alignItems: 'center', flex: 1, gap: 3, justifyContent: 'center', minHeight: 54 },
});
