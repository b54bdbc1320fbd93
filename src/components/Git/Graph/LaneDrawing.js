import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';

const LINE_WIDTH = 2.5;
const DOT_RADIUS = 7;
const MIN_DOT_RADIUS = 4;
const MAX_LANE_SPACING = 24;
const MIN_LANE_SPACING = 6;
const SIDE_PADDING = 14;

export const getLaneColor = (colors, lane) =>
  colors.graphLanes[lane % colors.graphLanes.length];

/** Returns `{width, laneSpacing}`. Lanes move closer to fit `maxWidth`, and past the minimum spacing are clipped. */
export function getLaneMetrics(laneCount, maxWidth) {
  const gapCount = Math.max(0, laneCount - 1);
  const fittingSpacing = (maxWidth - 2 * SIDE_PADDING) / Math.max(1, gapCount);
  const laneSpacing = Math.max(
    MIN_LANE_SPACING,
    Math.min(MAX_LANE_SPACING, fittingSpacing),
  );
  return {
    laneSpacing,
    width: Math.min(maxWidth, gapCount * laneSpacing + 2 * SIDE_PADDING),
  };
}

/** One row's lines and dot. HEAD and merges are rings. */
export const LaneDrawing = ({row, width, height, laneSpacing}) => {
  const {colors} = useTheme();
  const {lane, topEdges, bottomEdges, isHead, parentOids} = row;
  const getX = laneIndex => SIDE_PADDING + laneIndex * laneSpacing;
  const centerY = height / 2;
  const dotColor = getLaneColor(colors, lane);
  const dotRadius = Math.max(
    MIN_DOT_RADIUS,
    Math.min(DOT_RADIUS, laneSpacing / 2),
  );

  const renderEdge = ({fromLane, toLane, colorIndex}, fromY, toY) => {
    const [fromX, toX] = [getX(fromLane), getX(toLane)];
    const middleY = (fromY + toY) / 2;
    return (
      <Path
        key={`${fromY}:${fromLane}:${toLane}`}
        d={`M${fromX} ${fromY} C${fromX} ${middleY} ${toX} ${middleY} ${toX} ${toY}`}
        fill="none"
        stroke={getLaneColor(colors, colorIndex)}
        strokeWidth={LINE_WIDTH}
      />
    );
  };

  return (
    <Svg aria-hidden width={width} height={height}>
      {topEdges.map(edge => renderEdge(edge, 0, centerY))}
      {bottomEdges.map(edge => renderEdge(edge, centerY, height))}
      <Circle
        cx={Math.min(getX(lane), width - SIDE_PADDING)}
        cy={centerY}
        r={dotRadius - LINE_WIDTH / 2}
        fill={isHead || parentOids.length > 1 ? colors.surface : dotColor}
        stroke={dotColor}
        strokeWidth={LINE_WIDTH}
      />
    </Svg>
  );
};
