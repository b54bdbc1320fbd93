import {useState} from 'react';
import {View} from 'react-native';
import {ConsoleActions} from './Console/ConsoleActions';
import {ConsoleList} from './Console/ConsoleList';
import {BreakpointList} from './Debugger/BreakpointList';
import {CallStack} from './Debugger/CallStack';
import {VariablesView} from './Debugger/VariablesView';
import {useStyles} from './styles';
import {ViewTabs} from './ViewTabs';

/** Shows one of `viewIds`: the user's choice while it is available, and otherwise `defaultId`. */
export const RunColumn = ({
  viewIds,
  defaultId = viewIds[0],
  level,
  style,
  onChangeLevel,
}) => {
  const styles = useStyles();
  const [chosenId, setChosenId] = useState(null);
  const activeId = viewIds.includes(chosenId) ? chosenId : defaultId;

  return (
    <View style={style}>
      <ViewTabs viewIds={viewIds} activeId={activeId} onChange={setChosenId}>
        {activeId === 'console' && (
          <ConsoleActions
            level={level}
            isCollapsed={viewIds.length > 2}
            onChangeLevel={onChangeLevel}
          />
        )}
      </ViewTabs>
      <View style={styles.fill}>
        {activeId === 'console' && <ConsoleList level={level} />}
        {activeId === 'variables' && <VariablesView />}
        {activeId === 'callStack' && <CallStack />}
        {activeId === 'breakpoints' && <BreakpointList />}
      </View>
    </View>
  );
};
