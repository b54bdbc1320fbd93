import {useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Header} from 'common/Header/Header';
import {Touchable} from 'common/Touchable/Touchable';
import {QuickActionsButton} from 'components/Assistant/QuickActionsButton';
import {PreviewButton} from 'components/MarkdownPreview/PreviewButton';
import {RunButton} from 'components/Run/RunButton';
import {TerminalButton} from 'components/Terminal/TerminalButton';
import {useCommandItems} from 'hooks/useCommandItems';
import {selectSettings} from 'store/settings/settingsSelectors';
import {selectActiveStatus} from 'store/tabs/tabsSelectors';
import {Breadcrumbs} from './Breadcrumbs';
import {EditorMenuButton} from './EditorMenuButton';
import {useStyles} from './styles';
import {useIsEditorNarrow} from './useIsEditorNarrow';

const SaveButton = () => {
  const getCommandItem = useCommandItems();
  const isDirty = useSelector(state => selectActiveStatus(state)?.isDirty);
  return (
    <IconButton
      {...getCommandItem('save')}
      disabled={!isDirty}
      color={isDirty ? 'accentText' : 'textMuted'}
    />
  );
};

/** A narrow bar moves Find to More and drops Run's label, so that the file name fits. */
export const ContextBar = () => {
  const isNarrow = useIsEditorNarrow();
  const styles = useStyles();
  const {autosave} = useSelector(selectSettings);
  const getCommandItem = useCommandItems();

  const {label, onPress} = getCommandItem('quickOpen');
  const location = (
    <Touchable label={label} style={styles.location} onPress={onPress}>
      <Breadcrumbs />
    </Touchable>
  );

  return (
    <Header content={location}>
      <QuickActionsButton />
      <PreviewButton />
      {!autosave && <SaveButton />}
      {!isNarrow && <IconButton {...getCommandItem('find')} />}
      <TerminalButton />
      <EditorMenuButton />
      <RunButton isNarrow={isNarrow} />
    </Header>
  );
};
