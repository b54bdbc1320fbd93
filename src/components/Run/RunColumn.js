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
export const RunColumn = ({viewIds, defaultId = viewIds[0], style}) => {
  const styles = useStyles();
  const [chosenId, setChosenId] = useState(null);
  const [level, setLevel] = useState('all');
  const activeId = viewIds.includes(chosenId) ? chosenId : defaultId;

  return (
    <View style={style}>
      <ViewTabs viewIds={viewIds} activeId={activeId} onChange={setChosenId}>
        {activeId === 'console' && (
          <ConsoleActions
            level={level}
            isCollapsed={viewIds.length > 2}
            onChangeLevel={setLevel}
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
