import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';

/** The app's mark, for the rail's background, or on its own tile with `hasTile`. */
export const Logo = ({size = 40, hasTile = false}) => {
  const {colors, isDark} = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={hasTile ? '-12 -12 64 64' : '0 0 40 40'}>
      {hasTile && (
        <Rect
          x={-11.5}
          y={-11.5}
          width={63}
          height={63}
          rx={18}
          fill={colors.railBackground}
          stroke={isDark ? colors.border : colors.railBackground}
        />
      )}
      <Path
        d="M6 20h19M18 12l8 8-8 8"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={30.5} y={8} width={4} height={24} rx={2} fill={colors.accent} />
    </Svg>
  );
};
