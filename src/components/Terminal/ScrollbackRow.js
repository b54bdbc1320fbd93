import {memo} from 'react';
import {Text, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Touchable} from 'common/Touchable/Touchable';
import {getRowText} from 'services/shell/screen/scrollbackRows';
import {FONTS} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {findRowLink} from './findRowLink';
import {getRowSegments} from './getRowSegments';
import {DirectoryName, PROMPT_SYMBOL} from './Prompt';
import {useStyles} from './styles';

const getAnsiColors = colors => ({
  red: colors.danger,
  green: colors.success,
  yellow: colors.warning,
  blue: colors.info,
  magenta: colors.syntax.type,
  cyan: colors.syntax.property,
  muted: colors.textMuted,
});

const Segment = ({segment: {text, color, isBold, isLink}}) => {
  const styles = useStyles();
  const colorName = color ?? (isLink ? 'magenta' : null);
  const ansiColors = getAnsiColors(useTheme().colors);
  const style = [
    colorName && {color: ansiColors[colorName]},
    isBold && {fontFamily: FONTS.codeBold},
    isLink && styles.link,
  ];
  return <Text style={style}>{text}</Text>;
};

/** The whole row is the target of its link, since a line of text is too low to aim within. */
export const ScrollbackRow = memo(({row, textStyle, onPress, onOpenMenu}) => {
  const styles = useStyles();
  const text = getRowText(row);
  const isCommand = row.kind === 'command';
  const link = findRowLink(row);

  const line = (
    <Touchable
      role={link ? 'link' : 'listitem'}
      label={text}
      tabIndex={-1}
      style={styles.row}
      onPress={() => onPress(link)}
      onOpenMenu={anchor => onOpenMenu({row, anchor})}>
      <AppText
        variant="code"
        color={row.kind === 'error' ? 'danger' : 'text'}
        style={textStyle}>
        {isCommand && !row.isContinuation && (
          <>
            <DirectoryName directory={row.directory} style={textStyle} />
            <Segment segment={{text: ` ${PROMPT_SYMBOL} `, color: 'muted'}} />
          </>
        )}
        {getRowSegments(row.spans, link).map((segment, index) => (
          <Segment key={index} segment={segment} />
        ))}
        {text === '' && ' '}
      </AppText>
    </Touchable>
  );
  return link ? <View role="listitem">{line}</View> : line;
});
