import {useEffect, useEffectEvent, useState} from 'react';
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

/**
 * One column, or the console beside the debugger's views. The last column keeps
 * its position in the tree in both layouts, so a rotation keeps its state.
 */
const RunColumns = ({isDebugging}) => {
  const styles = useStyles();
  const isNarrow = useIsPanelNarrow();
  const hasBreakpoints = useSelector(selectBreakpoints).length > 0;
  const [level, setLevel] = useState('all');
  const levelProps = {level, onChangeLevel: setLevel};
  const viewIds = [
    ...(isNarrow ? ['console'] : []),
    ...(isDebugging ? ['variables', 'callStack'] : []),
    ...(isDebugging || hasBreakpoints ? ['breakpoints'] : []),
  ];

  return (
    <View style={isNarrow ? styles.fill : styles.columns}>
      {!isNarrow && (
        <RunColumn
          viewIds={['console']}
          style={styles.consoleColumn}
          {...levelProps}
        />
      )}
      {viewIds.length > 0 && (
        <RunColumn
          // The key resets the chosen view, which could hide the variables or the run's result.
          key={isDebugging}
          viewIds={viewIds}
          defaultId={isDebugging ? 'variables' : viewIds[0]}
          style={isNarrow ? styles.fill : styles.debugColumn}
          {...levelProps}
        />
      )}
      {isNarrow && isDebugging && <StepControls style={styles.controlBar} />}
    </View>
  );
};

export const RunPanel = () => {
  const sessionId = useSelector(state => selectRunSession(state)?.id);
  const isDebugging = useSelector(selectLatestPause) !== null;
  useDebuggingHeight(isDebugging);

  // The key resets the level filter, which could hide a new run's output.
  return <RunColumns key={sessionId} isDebugging={isDebugging} />;
};
