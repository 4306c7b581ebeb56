import { tokens } from '@lintel/design';
import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** The geometry of design/logo.svg. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={8}
          y1={8}
          x2={56}
          y2={58}
        >
          {tokens.gradient.map((color, index) => (
            <Stop key={color} offset={index / (tokens.gradient.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d="M8 11h48M17 23v32M47 23v32"
        stroke={`url(#${gradientId})`}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={37} cy={40} r={2.8} fill={tokens.gradient.at(-1)} />
    </Svg>
  );
}
