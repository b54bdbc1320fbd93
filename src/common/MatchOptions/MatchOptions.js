import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {createStyles} from 'theme/createStyles';
import {RADIUS, TOUCH_TARGET} from 'theme/tokens';

export const DEFAULT_MATCH_OPTIONS = {
  isCaseSensitive: false,
  isWholeWord: false,
  isRegex: false,
};

const TOGGLES = [
  {
    name: 'isCaseSensitive',
    labelKey: 'editor.find.matchCase',
    icon: 'format-letter-case',
  },
  {
    name: 'isWholeWord',
    labelKey: 'editor.find.wholeWord',
    icon: 'format-letter-matches',
  },
  {name: 'isRegex', labelKey: 'editor.find.regex', icon: 'regex'},
];

/** The case, whole word and regular expression toggles, for the `options` of `createLineMatcher`. */
export const MatchOptions = ({options, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {TOGGLES.map(({name, labelKey, icon}) => (
        <Touchable
          key={name}
          role="checkbox"
          aria-checked={options[name]}
          label={t(labelKey)}
          style={styles.target}
          onPress={() => onChange({...options, [name]: !options[name]})}>
          <View style={[styles.toggle, options[name] && styles.checkedToggle]}>
            <Icon
              name={icon}
              size={20}
              color={options[name] ? 'onAccent' : 'textMuted'}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row'},
  target: {width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 6},
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  checkedToggle: {backgroundColor: colors.accentFill},
}));
