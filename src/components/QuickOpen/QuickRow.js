import {AppText} from 'common/AppText/AppText';
import {FileIcon} from 'common/Icon/FileIcon';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useStyles} from './styles';

/** Splits `label` into runs of matched and unmatched characters. */
function splitByMatch(label, indexes) {
  const runs = [];
  for (let index = 0; index < label.length; index++) {
    const isMatch = indexes.includes(index);
    if (runs.at(-1)?.isMatch === isMatch) {
      runs.at(-1).text += label[index];
    } else {
      runs.push({isMatch, text: label[index]});
    }
  }
  return runs;
}

export const QuickRow = ({
  item: {label, indexes = [], icon, path, detail},
  isSelected,
  onPress,
}) => {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      accessibilityState={{selected: isSelected}}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={onPress}>
      {path ? <FileIcon path={path} /> : <Icon name={icon} size={20} />}
      <AppText numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
        {splitByMatch(label, indexes).map(({isMatch, text}, index) =>
          isMatch ? (
            <AppText key={index} weight="semiBold" color="accentText">
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
      <AppText
        variant="label"
        color="textMuted"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.detail}>
        {detail}
      </AppText>
    </Touchable>
  );
};
