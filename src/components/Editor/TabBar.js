import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {AppText} from 'common/AppText/AppText';
import {FileIcon} from 'common/Icon/FileIcon';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {useOverlayState} from 'hooks/useOverlayState';
import {
  selectActivePath,
  selectTabPaths,
  selectTabStatus,
} from 'store/tabs/tabsSelectors';
import {fileOpenRequested, tabsCloseRequested} from 'store/tabs/tabsSlice';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {getBaseName, getParentPath} from 'utils/paths';
import {useStyles} from './styles';

const TabText = props => (
  <AppText
    variant="label"
    numberOfLines={1}
    ellipsizeMode="middle"
    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    {...props}
  />
);

const Tab = memo(({path, isActive, showsDirectory, onReveal, onOpenMenu}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const status = useSelector(state => selectTabStatus(state, path));
  const [frame, setFrame] = useState(null);
  const name = getBaseName(path);
  const isDeleted = status?.diskState === 'deleted';
  const closeLabel = t('editor.closeTab', {name});
  const closeTab = () => dispatch(tabsCloseRequested([path]));

  useEffect(() => {
    if (isActive && frame) {
      onReveal(frame);
    }
  }, [isActive, frame, onReveal]);

  return (
    <View
      style={[styles.tab, isActive && styles.activeTab]}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      <Touchable
        role="tab"
        label={name}
        aria-selected={isActive}
        accessibilityHint={isDeleted ? t('editor.deletedOnDisk') : path}
        accessibilityValue={
          status?.isDirty ? {text: t('editor.unsaved')} : undefined
        }
        accessibilityActions={[{name: 'close', label: closeLabel}]}
        onAccessibilityAction={closeTab}
        style={styles.tabLabel}
        onPress={() => dispatch(fileOpenRequested({path}))}
        onOpenMenu={anchor => onOpenMenu({path, anchor})}>
        <FileIcon path={path} size={18} />
        <TabText
          weight={isActive ? 'medium' : 'regular'}
          color={isActive ? 'text' : 'textMuted'}
          style={[styles.tabName, isDeleted && styles.deletedName]}>
          {name}
        </TabText>
        {showsDirectory && (
          <TabText variant="small" color="textMuted" style={styles.tabName}>
            {getBaseName(getParentPath(path))}
          </TabText>
        )}
      </Touchable>
      {/* A tab list holds only tabs, so screen readers get Close as the tab's action. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        label={
          status?.isDirty ? t('editor.closeUnsavedTab', {name}) : closeLabel
        }
        style={styles.tabClose}
        onPress={closeTab}>
        {status?.isDirty ? (
          <View style={styles.dirtyDot} />
        ) : (
          <Icon name="close" size={16} />
        )}
      </Touchable>
    </View>
  );
});

const TabMenu = ({path, paths, ...menuProps}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const createItem = (labelKey, icon, closedPaths) => ({
    label: t(labelKey),
    icon,
    disabled: closedPaths.length === 0,
    onPress: () => dispatch(tabsCloseRequested(closedPaths)),
  });
  const items = [
    createItem('commands.closeTab', 'close', [path]),
    createItem(
      'editor.closeOthers',
      'tab-remove',
      paths.filter(otherPath => otherPath !== path),
    ),
    createItem('editor.closeAll', 'close-box-multiple-outline', paths),
  ];
  return (
    <ActionMenu
      title={getBaseName(path)}
      subtitle={getParentPath(path)}
      items={items}
      {...menuProps}
    />
  );
};

export const TabBar = () => {
  const {t} = useTranslation();
  const paths = useSelector(selectTabPaths);
  const activePath = useSelector(selectActivePath);
  const menu = useOverlayState();
  const scrollViewRef = useRef(null);
  const [barWidth, setBarWidth] = useState(0);

  const centerTab = useCallback(
    ({x, width}) =>
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, x - (barWidth - width) / 2),
        animated: false,
      }),
    [barWidth],
  );
  const names = paths.map(getBaseName);

  return (
    paths.length > 0 && (
      <View onLayout={event => setBarWidth(event.nativeEvent.layout.width)}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          role="tablist"
          aria-label={t('editor.openTabs')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always">
          {paths.map((path, index) => (
            <Tab
              key={path}
              path={path}
              isActive={path === activePath}
              showsDirectory={
                names.indexOf(names[index]) !== names.lastIndexOf(names[index])
              }
              onReveal={centerTab}
              onOpenMenu={menu.open}
            />
          ))}
        </ScrollView>
        {menu.subject && (
          <TabMenu
            {...menu.subject}
            paths={paths}
            isVisible={menu.isVisible}
            onClose={menu.close}
          />
        )}
      </View>
    )
  );
};
