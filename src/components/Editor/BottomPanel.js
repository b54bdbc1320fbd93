import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {PaneDivider} from 'common/Divider/PaneDivider';
import {FadeInView} from 'common/FadeInView/FadeInView';
import {Touchable} from 'common/Touchable/Touchable';
import {useCloseOnBack} from 'hooks/useBackButton';
import {useKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {MIN_PANE_SIZES} from 'navigation/getPaneWidths';
import {selectPanes, selectPaneSizes} from 'store/layout/layoutSelectors';
import {paneClosed, paneOpened, paneResized} from 'store/layout/layoutSlice';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {BOTTOM_PANELS} from './bottomPanels';
import {useStyles} from './styles';
import {usePanelWidth} from './usePanelWidth';

// The bars above and below the panel, and a few lines of code.
const RESERVED_HEIGHT = 220;

const PanelTab = ({panel, isActive}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const label = t(panel.titleKey);

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      style={styles.panelTab}
      onPress={() => dispatch(paneOpened({position: 'bottom', id: panel.id}))}>
      <AppText
        variant="label"
        weight="medium"
        color={isActive ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
      {isActive && <View style={styles.panelTabIndicator} />}
    </Touchable>
  );
};

/** Terminal, Run and Problems: under the code, or beside it in a short window. */
export const BottomPanel = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const layout = useLayout();
  const keyboard = useKeyboard();
  const width = usePanelWidth();
  const activeId = useSelector(selectPanes).bottom;
  const preferredHeight = useSelector(selectPaneSizes).bottom;

  const panels = BOTTOM_PANELS.filter(
    panel => !(layout.isCompact && panel.isHiddenWhenCompact),
  );
  const activePanel = panels.find(panel => panel.id === activeId);
  const closePanel = () => dispatch(paneClosed('bottom'));
  useCloseOnBack(Boolean(activePanel), closePanel);
  if (!activePanel) {
    return null;
  }

  const {Component, Toolbar} = activePanel;
  const maxHeight = Math.max(
    MIN_PANE_SIZES.bottom,
    layout.height - keyboard.height - RESERVED_HEIGHT,
  );
  const height = Math.min(preferredHeight, maxHeight);

  return (
    <FadeInView
      style={layout.isShort ? [styles.sideBySidePanel, {width}] : {height}}>
      {!layout.isShort && (
        <PaneDivider
          label={t('editor.resizePane')}
          edge="top"
          size={height}
          minSize={MIN_PANE_SIZES.bottom}
          maxSize={maxHeight}
          onResize={size => dispatch(paneResized({position: 'bottom', size}))}
        />
      )}
      <View style={styles.panelHeader}>
        <View role="tablist" aria-label={t('editor.panels')} style={styles.row}>
          {panels.map(panel => (
            <PanelTab
              key={panel.id}
              panel={panel}
              isActive={panel === activePanel}
            />
          ))}
        </View>
        <View style={styles.panelToolbar}>{Toolbar && <Toolbar />}</View>
        <IconButton
          icon="chevron-down"
          label={t('editor.hidePanel')}
          onPress={closePanel}
        />
      </View>
      <View style={styles.fill}>
        <Component />
      </View>
    </FadeInView>
  );
};
