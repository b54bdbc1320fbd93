import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {FileIcon} from 'common/Icon/FileIcon';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {EntrySyncMark} from 'components/Cloud/EntrySyncMark';
import {TreeStatus} from 'components/Git/Indicators/TreeStatus';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {directoryToggled} from 'store/tree/treeSlice';
import {useStyles} from './styles';

const INDENT_WIDTH = 16;
// Deeper rows indent by a token amount, so their names stay readable in a narrow pane.
const MAX_FULL_INDENT_DEPTH = 4;
const DEEP_INDENT_WIDTH = 4;
const MAX_INDENT = 104;

function getIndent(depth) {
  const fullDepth = Math.min(depth, MAX_FULL_INDENT_DEPTH);
  return Math.min(
    MAX_INDENT,
    fullDepth * INDENT_WIDTH + (depth - fullDepth) * DEEP_INDENT_WIDTH,
  );
}

export const TreeRow = memo(({row, onOpenMenu}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {name, path, depth, isDirectory, isExpanded} = row;
  const isActive = useSelector(state => selectActivePath(state) === path);

  return (
    <Touchable
      label={name}
      aria-expanded={isDirectory ? isExpanded : undefined}
      accessibilityState={{selected: isActive}}
      accessibilityHint={t('files.rowHint')}
      style={[
        styles.row,
        isActive && styles.activeRow,
        {paddingLeft: getIndent(depth) + 4},
      ]}
      onPress={() =>
        dispatch(
          isDirectory ? directoryToggled(path) : fileOpenRequested({path}),
        )
      }
      onOpenMenu={anchor => onOpenMenu({entry: row, anchor})}>
      <View style={styles.chevron}>
        {isDirectory && (
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-right'}
            size={18}
          />
        )}
      </View>
      <FileIcon path={path} isDirectory={isDirectory} isExpanded={isExpanded} />
      <AppText
        weight={isActive ? 'medium' : 'regular'}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}>
        {name}
      </AppText>
      <EntrySyncMark path={path} />
      <TreeStatus path={path} isDirectory={isDirectory} />
    </Touchable>
  );
});
