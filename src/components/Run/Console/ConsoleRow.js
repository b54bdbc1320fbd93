import dayjs from 'dayjs';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {useLayout} from 'hooks/useLayout';
import {formatLocation} from '../formatLocation';
import {LocationLink} from '../LocationLink';
import {useStyles} from '../styles';
import {ValueText} from '../ValueText';
import {getPlainText, LEVEL_APPEARANCES} from './consoleLines';

// In a narrow panel, text that does not fit between its time and location goes under them.
const DETAILS_WIDTH = 216;
const CHARACTER_WIDTH = 7.8;
const TABLE_PATTERN = /^ *┌/;

/** Text wraps, except for that of `console.table`, which scrolls. */
const ConsoleText = ({text, color, isValue}) => {
  const content = (
    <AppText selectable variant="code" color={color}>
      {isValue ? <ValueText text={text} /> : text}
    </AppText>
  );
  return TABLE_PATTERN.test(text) ? (
    <ScrollView horizontal>{content}</ScrollView>
  ) : (
    content
  );
};

export const ConsoleRow = memo(({line, isNarrow, panelWidth}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const {icon, iconColor, textColor} = LEVEL_APPEARANCES[line.level];
  const text = getPlainText(line);
  const isStacked =
    isNarrow &&
    (isLargeText ||
      DETAILS_WIDTH + text.length * CHARACTER_WIDTH > panelWidth ||
      text.includes('\n'));

  const content = (
    <View style={isStacked ? styles.stackedText : styles.fill}>
      <ConsoleText text={text} color={textColor} isValue={line.isValue} />
    </View>
  );

  return (
    <View>
      <View style={styles.consoleRow}>
        <AppText variant="code" color="textMuted" style={styles.detail}>
          {dayjs(line.ts).format('HH:mm:ss')}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t(`run.levelNames.${line.level}`)}>
          <Icon
            name={icon}
            size={16}
            color={iconColor}
            style={styles.levelIcon}
          />
        </View>
        {isStacked ? <View style={styles.fill} /> : content}
        {line.path !== null && (
          <LocationLink location={line} style={styles.location}>
            <AppText
              variant="code"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="head"
              style={styles.detail}>
              {formatLocation(line)}
            </AppText>
          </LocationLink>
        )}
      </View>
      {isStacked && content}
    </View>
  );
});
