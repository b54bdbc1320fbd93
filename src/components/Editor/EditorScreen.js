import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {PaneDivider} from 'common/Divider/PaneDivider';
import {FadeInView} from 'common/FadeInView/FadeInView';
import {Screen} from 'common/Screen/Screen';
import {useCloseOnBack} from 'hooks/useBackButton';
import {getDestination} from 'navigation/destinations';
import {MIN_EDITOR_WIDTH, MIN_PANE_SIZES} from 'navigation/getPaneWidths';
import {ROUTES} from 'navigation/routes';
import {useEditorWidth} from 'navigation/useEditorWidth';
import {usePaneWidths} from 'navigation/usePaneWidths';
import {selectPanes} from 'store/layout/layoutSelectors';
import {paneClosed, paneOpened, paneResized} from 'store/layout/layoutSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {EditorColumn} from './EditorColumn';
import {EditorKeyRow} from './EditorKeyRow';
import {useStyles} from './styles';

const SidePane = ({position, width}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {Component, route} = getDestination(useSelector(selectPanes)[position]);
  const maxWidth = width + Math.max(0, useEditorWidth() - MIN_EDITOR_WIDTH);
  const isRight = position === 'right';

  // The file tree is part of the editor's screen, so Back returns to it and leaves it open.
  useCloseOnBack(route !== ROUTES.files, () =>
    dispatch(
      isRight ? paneClosed(position) : paneOpened({position, id: ROUTES.files}),
    ),
  );

  // The pane that was touched last stays, with its dialogs, when a rotation leaves room for one.
  const preferPane = () => {
    dispatch(paneOpened({position, id: route}));
    return false;
  };

  return (
    <View
      style={isRight ? styles.rightPaneFrame : styles.leftPaneFrame}
      onStartShouldSetResponderCapture={preferPane}>
      <FadeInView style={[{width}, isRight && styles.rightPane]}>
        <Component />
      </FadeInView>
      <PaneDivider
        label={t('editor.resizePane')}
        edge={isRight ? 'left' : 'right'}
        size={width}
        minSize={MIN_PANE_SIZES[position]}
        maxSize={maxWidth}
        onResize={size => dispatch(paneResized({position, size}))}
      />
    </View>
  );
};

/** The editor keeps its position in this tree in every layout, so its WebView is never remounted. */
export const EditorScreen = () => {
  const styles = useStyles();
  const projectId = useSelector(selectOpenProjectId);
  const widths = usePaneWidths();

  return (
    projectId && (
      <Screen>
        <View key={projectId} style={styles.panes}>
          {widths.side > 0 && <SidePane position="side" width={widths.side} />}
          <EditorColumn />
          {widths.right > 0 && (
            <SidePane position="right" width={widths.right} />
          )}
        </View>
        <EditorKeyRow />
      </Screen>
    )
  );
};
