import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Photo } from './Photo';

export interface AvatarProps {
  name: string;
  url: string | null | undefined;
  size?: number;
}

/** "kilo_kate" gives "KK". */
function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

/** A user's photo, or their initials. It is decorative, so the name must appear beside it. */
export function Avatar({ name, url, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const discStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.accentTint };
  const initials = (
    <Text
      variant="bodyStrong"
      color="accentText"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </Text>
  );
  if (url) return <Photo url={url} rendition="thumbnail" fallback={initials} style={discStyle} />;
  return (
    <View aria-hidden style={[styles.disc, discStyle]}>
      {initials}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
