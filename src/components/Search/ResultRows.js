import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {Chip} from 'common/Chip/Chip';
import {FileIcon} from 'common/Icon/FileIcon';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {expandReplacement} from 'services/textMatching/expandReplacement';
import {selectCanReplace, selectSearch} from 'store/search/searchSelectors';
import {replaceRequested, resultToggled} from 'store/search/searchSlice';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {getBaseName, getParentPath} from 'utils/paths';
import {useStyles} from './styles';

const ReplaceButton = props => {
  const isVisible = useSelector(state => selectSearch(state).isReplaceVisible);
  const canReplace = useSelector(selectCanReplace);
  return (
    isVisible && <IconButton size={20} disabled={!canReplace} {...props} />
  );
};

export const FileRow = memo(({result, isCollapsed, onPreview}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {path, matches} = result;
  const parentPath = getParentPath(path);

  return (
    <View style={[styles.row, styles.fileRow]}>
      <Touchable
        label={path}
        aria-expanded={!isCollapsed}
        accessibilityHint={t('search.matchCount', {count: matches.length})}
        style={styles.fileButton}
        onPress={() => dispatch(resultToggled(path))}>
        <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={18} />
        <FileIcon path={path} size={18} />
        <View style={styles.fileText}>
          <AppText
            variant="label"
            weight="medium"
            numberOfLines={1}
            ellipsizeMode="middle">
            {getBaseName(path)}
          </AppText>
          {parentPath !== '' && (
            <AppText
              variant="caption"
              weight="regular"
              color="textMuted"
              numberOfLines={1}
              ellipsizeMode="middle">
              {parentPath}
            </AppText>
          )}
        </View>
        <Chip variant="caption" label={String(matches.length)} />
      </Touchable>
      <ReplaceButton
        icon="file-replace-outline"
        label={t('search.replaceInFile', {path})}
        onPress={() => onPreview([result])}
      />
    </View>
  );
});

export const MatchRow = memo(({result, match}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const dismissKeyboard = useDismissKeyboard();
  const {path} = result;
  const {line, column, groups, preview} = match;
  const newText = useSelector(state => {
    const {isReplaceVisible, replacement, query} = selectSearch(state);
    return isReplaceVisible
      ? expandReplacement(replacement, match, query)
      : null;
  });

  const openMatch = () => {
    // Otherwise typing would go on into the search field, while the editor shows the match.
    dismissKeyboard();
    dispatch(fileOpenRequested({path, line, column, length: groups[0].length}));
  };

  return (
    <View style={styles.row}>
      <Touchable
        label={t('search.matchLabel', {
          line,
          text: preview.before + preview.text + preview.after,
        })}
        style={styles.matchButton}
        onPress={openMatch}>
        <AppText variant="code" color="lineNumber" style={styles.lineNumber}>
          {line}
        </AppText>
        <AppText
          variant="code"
          color="textMuted"
          numberOfLines={newText === null ? 2 : 3}
          style={styles.preview}>
          {preview.before}
          <Text style={newText === null ? styles.match : styles.removed}>
            {preview.text}
          </Text>
          {Boolean(newText) && (
            <Text style={styles.added}>{newText.replaceAll('\n', '↵')}</Text>
          )}
          {preview.after}
        </AppText>
      </Touchable>
      <ReplaceButton
        icon="swap-horizontal"
        label={t('search.replaceMatch', {path, line})}
        onPress={() =>
          dispatch(replaceRequested([{...result, matches: [match]}]))
        }
      />
    </View>
  );
});
