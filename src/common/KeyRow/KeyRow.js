import {useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {createStyles} from 'theme/createStyles';
import {MAX_BAR_FONT_SCALE, RADIUS, TOUCH_TARGET} from 'theme/tokens';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 50;

const Key = ({
  label,
  text = label,
  icon,
  isActive = false,
  repeats = false,
  onPress,
}) => {
  const styles = useStyles();
  const timerRef = useRef(null);
  const onPressRef = useRef(onPress);
  const color = isActive ? 'onAccent' : 'text';

  const stopRepeating = () => clearInterval(timerRef.current);
  const startRepeating = () => {
    onPress();
    timerRef.current = setInterval(
      () => onPressRef.current(),
      REPEAT_INTERVAL_MS,
    );
  };

  useEffect(() => {
    onPressRef.current = onPress;
  });
  useEffect(() => stopRepeating, []);

  return (
    <Touchable
      label={label}
      accessibilityState={{selected: isActive}}
      tabIndex={-1}
      style={styles.target}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onLongPress={repeats ? startRepeating : undefined}
      onPressOut={stopRepeating}>
      <View style={[styles.key, isActive && styles.activeKey]}>
        {icon ? (
          <Icon name={icon} size={18} color={color} />
        ) : (
          <AppText
            variant="code"
            color={color}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}>
            {text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

/**
 * The extra keys above the keyboard, which never take focus. Each of `keys` is
 * `{label, onPress, text?, icon?, isActive?, repeats?}`; `pinnedKey` does not scroll.
 */
export const KeyRow = ({label, keys, pinnedKey}) => {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} style={styles.row}>
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}>
        {keys.map(key => (
          <Key key={key.label} {...key} />
        ))}
      </ScrollView>
      {pinnedKey && (
        <View style={styles.pinned}>
          <Key {...pinnedKey} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  pinned: {paddingLeft: 2, borderLeftWidth: 1, borderColor: colors.border},
  target: {
    minWidth: TOUCH_TARGET,
    height: 48,
    paddingHorizontal: 2,
    paddingVertical: 5,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  activeKey: {backgroundColor: colors.accentFill},
  text: {fontSize: 15},
}));
