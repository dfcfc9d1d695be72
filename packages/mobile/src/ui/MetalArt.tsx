import type { Metal, ProductForm } from '@fineweight/core/common/metal';
import type { ReactNode } from 'react';

import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop, Text } from 'react-native-svg';

import { FONT_FAMILIES, METAL_COLORS } from './theme';

const METAL_FINISHES: Record<Metal, { symbol: string; highlight: string; shade: string; ink: string }> = {
  gold: { symbol: 'Au', highlight: '#FBE79C', shade: '#A87718', ink: '#7d5609' },
  silver: { symbol: 'Ag', highlight: '#FFFFFF', shade: '#7F8896', ink: '#5c6572' },
  platinum: { symbol: 'Pt', highlight: '#D9EEFB', shade: '#4A7FA3', ink: '#2f6185' },
  palladium: { symbol: 'Pd', highlight: '#EADCF9', shade: '#7B5BA6', ink: '#5e4189' },
};

/** Below this size in points the beading would blur. */
const MIN_DETAILED_SIZE = 56;

export interface MetalArtProps {
  metal: Metal;
  form: ProductForm;
  size?: number;
}

/** The drawn coin, round or bar that stands for an item without a photo. */
export function MetalArt({ metal, form, size = 40 }: MetalArtProps): ReactNode {
  const { symbol, highlight, shade, ink } = METAL_FINISHES[metal];
  const id = useId().replace(/\W/g, '');
  const rimFill = `url(#${id}rim)`;
  const faceFill = `url(#${id}face)`;
  const isCircular = form === 'coin' || form === 'round';
  const width = form === 'bar' ? 64 : 84;
  const height = form === 'bar' ? 96 : 84;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`${id}face`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="0.45" stopColor={METAL_COLORS[metal]} />
            <Stop offset="1" stopColor={shade} />
          </LinearGradient>
          <LinearGradient id={`${id}rim`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={shade} />
            <Stop offset="0.55" stopColor={METAL_COLORS[metal]} />
            <Stop offset="1" stopColor={highlight} />
          </LinearGradient>
        </Defs>
        {isCircular ? (
          <>
            <Circle cx={50} cy={50} r={48} fill={rimFill} />
            <Circle cx={50} cy={50} r={43} fill={faceFill} />
          </>
        ) : (
          <>
            <Rect x={50 - width / 2} y={50 - height / 2} width={width} height={height} rx={9} fill={rimFill} />
            <Rect x={54 - width / 2} y={54 - height / 2} width={width - 8} height={height - 8} rx={6} fill={faceFill} />
          </>
        )}
        {form === 'coin' && size >= MIN_DETAILED_SIZE && (
          <Circle
            cx={50}
            cy={50}
            r={37.5}
            fill="none"
            stroke={ink}
            strokeOpacity={0.5}
            strokeDasharray="0.1 3"
            strokeLinecap="round"
          />
        )}
        <Text x={50} y={60} fill={ink} fontFamily={FONT_FAMILIES.semiBold} fontSize={29} textAnchor="middle">
          {symbol}
        </Text>
      </Svg>
    </View>
  );
}
