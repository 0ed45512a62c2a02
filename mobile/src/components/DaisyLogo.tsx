import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { colors } from '../theme';
import daisy from '../theme/daisy.json';

interface DaisyLogoProps {
  size: number;
}

export function DaisyLogo({ size }: DaisyLogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={daisy.viewBox}>
      {daisy.petalAngles.map((angle) => (
        <Ellipse key={angle} {...daisy.petal} transform={`rotate(${angle})`} fill={colors.brand} />
      ))}
      <Circle
        r={daisy.centreRadius}
        fill={colors.brandDark}
        stroke={colors.background}
        strokeWidth={daisy.centreStrokeWidth}
      />
    </Svg>
  );
}
