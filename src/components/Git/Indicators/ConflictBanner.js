import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {useEventListener} from 'hooks/useEventListener';
import {useServices} from 'hooks/useServices';
import {selectIsConflicted} from 'store/git/gitSelectors';
import {
  selectActivePath,
  selectIsActiveFileEditable,
} from 'store/tabs/tabsSelectors';
import {findConflictBlocks} from 'webviews/editor/git/conflictBlocks';
import {useGitOperation} from '../useGitOperation';

const ConflictProgress = ({path}) => {
  const {t} = useTranslation();
  const {editor} = useServices();
  const runOperation = useGitOperation();
  const getText = () =>
    editor.activeDocument?.path === path ? editor.activeDocument.text : null;
  const [text, setText] = useState(getText);
  useEventListener(editor, 'edited', () => setText(getText()));
  useEventListener(editor, 'documentShown', () => setText(getText()));
  const blocks = useMemo(
    () => text && findConflictBlocks(text.iterLines()),
    [text],
  );
  if (!blocks) {
    return null;
  }

  const revealNextBlock = () => {
    const cursorLine = text.lineAt(editor.activeDocument.selection.head).number;
    const block =
      blocks.find(({startLine}) => startLine > cursorLine) ?? blocks[0];
    editor.revealRange({anchor: text.line(block.startLine).from});
  };

  return blocks.length > 0 ? (
    <Banner
      tone="warning"
      icon="source-merge"
      message={t('git.conflicts.blocksLeft', {count: blocks.length})}
      actions={[{label: t('git.conflicts.next'), onPress: revealNextBlock}]}
    />
  ) : (
    <Banner
      icon="source-merge"
      message={t('git.conflicts.noBlocksLeft')}
      actions={[
        {
          label: t('git.conflicts.markResolved'),
          onPress: () =>
            runOperation('resolveConflict', {path, choice: 'edited'}),
        },
      ]}
    />
  );
};

/** Above a conflicted file: how many conflicts are left, and then Mark resolved. */
export const ConflictBanner = () => {
  const path = useSelector(selectActivePath);
  const isVisible = useSelector(
    state =>
      selectIsActiveFileEditable(state) && selectIsConflicted(state, path),
  );
  return isVisible && <ConflictProgress key={path} path={path} />;
};
