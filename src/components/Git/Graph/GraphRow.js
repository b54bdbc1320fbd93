import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {withOpacity} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {formatAge} from '../formatters';
import {useStyles} from '../styles';
import {getLaneColor, LaneDrawing} from './LaneDrawing';

const ROW_HEIGHT = 56;
const MAX_TOTAL_LABEL_LENGTH = 20;

// Lane colours are too light for small text; these are their readable counterparts, in the same order.
const listLabelColors = colors => [
  colors.accentText,
  colors.info,
  colors.success,
  colors.syntax.type,
  colors.warning,
  colors.syntax.property,
];

/** Returns the first ref, those after it that fit, and a count of the rest. */
function listLabels(refs) {
  let totalLength = 0;
  const labels = refs.filter(({name}, index) => {
    totalLength += name.length;
    return index === 0 || totalLength <= MAX_TOTAL_LABEL_LENGTH;
  });
  const hiddenCount = refs.length - labels.length;
  return hiddenCount > 0
    ? [...labels, {type: 'count', name: `+${hiddenCount}`}]
    : labels;
}

const RefLabels = ({refs, lane}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const labelColors = listLabelColors(colors);
  const color = labelColors[lane % labelColors.length];
  const backgroundColor = withOpacity(getLaneColor(colors, lane), 0.12);

  return listLabels(refs).map(({name, type, isCurrent}) => (
    <View
      key={`${type}:${name}`}
      style={[
        styles.refLabel,
        type === 'count' && styles.noShrink,
        {backgroundColor},
      ]}>
      {type === 'tag' && <Icon name="tag-outline" size={12} color={color} />}
      <AppText
        variant="small"
        weight={isCurrent ? 'semiBold' : 'medium'}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={[styles.shrink, {color}]}>
        {name}
      </AppText>
    </View>
  ));
};

/** One commit. With `isStacked`, its labels and author go on a second line. */
export const GraphRow = memo(
  ({row, laneWidth, laneSpacing, isSelected, isStacked, onSelect}) => {
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    const {oid, subject, authorName, timestamp, refs, lane} = row;
    const height = Math.round(ROW_HEIGHT * Math.max(1, fontScale));
    const age = formatAge(timestamp);
    const labels = <RefLabels refs={refs} lane={lane} />;

    return (
      <Touchable
        label={subject}
        accessibilityHint={[
          ...refs.map(({name}) => name),
          authorName,
          age,
        ].join(', ')}
        accessibilityState={{selected: isSelected}}
        style={[styles.graphRow, isSelected && styles.selectedRow, {height}]}
        onPress={() => onSelect(oid)}>
        <LaneDrawing
          row={row}
          width={laneWidth}
          height={height}
          laneSpacing={laneSpacing}
        />
        <View style={styles.fill}>
          <View style={styles.graphLine}>
            <AppText numberOfLines={1} style={styles.shrink}>
              {subject}
            </AppText>
            {!isStacked && labels}
          </View>
          {isStacked && (
            <View style={styles.graphLine}>
              {labels}
              <AppText
                variant="small"
                color="textMuted"
                numberOfLines={1}
                style={refs.length > 0 ? styles.noShrink : styles.shrink}>
                {refs.length > 0 ? age : `${age} · ${authorName}`}
              </AppText>
            </View>
          )}
        </View>
        {!isStacked && (
          <AppText variant="small" color="textMuted">
            {age}
          </AppText>
        )}
      </Touchable>
    );
  },
);
