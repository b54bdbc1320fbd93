import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Chip} from 'common/Chip/Chip';
import {useEditorWidth} from 'navigation/useEditorWidth';
import {
  selectIsRunActive,
  selectLatestPause,
  selectRunSession,
} from 'store/run/runSelectors';
import {runRequested} from 'store/run/runSlice';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {StepControls} from './Debugger/StepControls';
import {useStyles} from './styles';
import {useIsPanelNarrow} from './useIsPanelNarrow';

const MIN_CHIP_ICON_WIDTH = 360;

const STATE_CHIPS = {
  running: {icon: 'progress-clock', color: 'info'},
  paused: {icon: 'pause', color: 'warning'},
  finished: {icon: 'check', color: 'success'},
  failed: {icon: 'alert-circle-outline', color: 'danger'},
  stopped: {icon: 'stop', color: 'textMuted'},
};

/** The state of the run and its controls, in the panel's tab row. */
export const RunToolbar = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isNarrow = useIsPanelNarrow();
  const showsIcon = useEditorWidth() >= MIN_CHIP_ICON_WIDTH;
  const session = useSelector(selectRunSession);
  const isActive = useSelector(selectIsRunActive);
  const pause = useSelector(selectLatestPause);
  if (!session) {
    return null;
  }
  const {icon, color} = STATE_CHIPS[session.state];

  return (
    <View style={styles.toolbar}>
      <View role="status" aria-live="polite" style={styles.shrink}>
        <Chip
          label={t(`run.states.${session.state}`, {
            line: session.pause?.frames[0]?.line,
          })}
          icon={showsIcon && icon}
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      </View>
      {pause && !isNarrow && <StepControls />}
      {!isActive && (
        <IconButton
          icon="replay"
          color="success"
          label={t('run.runAgain')}
          onPress={() => dispatch(runRequested(session.entryPath))}
        />
      )}
    </View>
  );
};
