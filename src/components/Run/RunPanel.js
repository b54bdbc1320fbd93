import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useLayout} from 'hooks/useLayout';
import {selectPaneSizes} from 'store/layout/layoutSelectors';
import {paneResized} from 'store/layout/layoutSlice';
import {
  selectBreakpoints,
  selectLatestPause,
  selectRunSession,
} from 'store/run/runSelectors';
import {StepControls} from './Debugger/StepControls';
import {RunColumn} from './RunColumn';
import {useStyles} from './styles';
import {useIsPanelNarrow} from './useIsPanelNarrow';

const DEBUGGING_HEIGHT_FRACTION = 0.44;
const MAX_DEBUGGING_HEIGHT = 380;

/** Grows the panel once when debugging starts, since the variables need more rows than output does. */
function useDebuggingHeight(isDebugging) {
  const dispatch = useDispatch();
  const {height: windowHeight} = useLayout();
  const panelHeight = useSelector(selectPaneSizes).bottom;
  const growPanel = useEffectEvent(() => {
    const size = Math.min(
      windowHeight * DEBUGGING_HEIGHT_FRACTION,
      MAX_DEBUGGING_HEIGHT,
    );
    dispatch(
      paneResized({position: 'bottom', size: Math.max(size, panelHeight)}),
    );
  });

  useEffect(() => {
    if (isDebugging) {
      growPanel();
    }
  }, [isDebugging]);
}

export const RunPanel = () => {
  const styles = useStyles();
  const isNarrow = useIsPanelNarrow();
  const sessionId = useSelector(state => selectRunSession(state)?.id);
  const isDebugging = useSelector(selectLatestPause) !== null;
  const hasBreakpoints = useSelector(selectBreakpoints).length > 0;
  useDebuggingHeight(isDebugging);

  const debugViewIds = [
    ...(isDebugging ? ['variables', 'callStack'] : []),
    ...(isDebugging || hasBreakpoints ? ['breakpoints'] : []),
  ];

  // The keys reset the chosen view and filter, which could hide a new run's output or failure.
  if (isNarrow) {
    return (
      <View key={`${sessionId} ${isDebugging}`} style={styles.fill}>
        <RunColumn
          viewIds={['console', ...debugViewIds]}
          defaultId={isDebugging ? 'variables' : 'console'}
          style={styles.fill}
        />
        {isDebugging && <StepControls style={styles.controlBar} />}
      </View>
    );
  }
  return (
    <View key={sessionId} style={styles.columns}>
      <RunColumn viewIds={['console']} style={styles.consoleColumn} />
      {debugViewIds.length > 0 && (
        <RunColumn viewIds={debugViewIds} style={styles.debugColumn} />
      )}
    </View>
  );
};
