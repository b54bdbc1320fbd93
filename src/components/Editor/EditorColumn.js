import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ConflictBanner} from 'components/Git/Indicators/ConflictBanner';
import {FileLanguageDialog} from 'components/LanguagePicker/FileLanguageDialog';
import {PreviewSplit} from 'components/MarkdownPreview/PreviewSplit';
import {ProblemBar} from 'components/Problems/ProblemBar';
import {useIsTypingInShortWindow} from 'hooks/useIsTypingInShortWindow';
import {useKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {selectEditorHasFocus} from 'store/tabs/tabsSelectors';
import {BottomPanel} from './BottomPanel';
import {ContextBar} from './ContextBar';
import {DocumentBanner} from './DocumentBanner';
import {EditorSurface} from './EditorSurface';
import {FindBar} from './FindBar';
import {GoToLineDialog} from './GoToLineDialog';
import {StatusBar} from './StatusBar';
import {useStyles} from './styles';
import {TabBar} from './TabBar';

// With less height above the keyboard, the tabs give their row to the code.
const MIN_TAB_BAR_HEIGHT = 360;

export const EditorColumn = () => {
  const styles = useStyles();
  const {height, isCompact, isShort} = useLayout();
  const keyboard = useKeyboard();
  const showsContextBar = !useIsTypingInShortWindow();
  const hasFocus = useSelector(selectEditorHasFocus);
  const isTypingCode = keyboard.isOnScreen && hasFocus;
  const hidesTabs =
    keyboard.isOnScreen && height - keyboard.height < MIN_TAB_BAR_HEIGHT;

  return (
    <View style={styles.column}>
      {showsContextBar && <ContextBar />}
      <View style={[styles.fill, isShort && styles.row]}>
        <View style={styles.column}>
          {!hidesTabs && <TabBar />}
          <DocumentBanner />
          <ConflictBanner />
          <FindBar />
          <PreviewSplit>
            <EditorSurface />
          </PreviewSplit>
          <ProblemBar />
        </View>
        {!isTypingCode && <BottomPanel />}
      </View>
      {!(isCompact && keyboard.isOnScreen) && <StatusBar />}
      <GoToLineDialog />
      <FileLanguageDialog />
    </View>
  );
};
