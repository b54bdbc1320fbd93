import {useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Header} from 'common/Header/Header';
import {QuickActionsButton} from 'components/Assistant/QuickActionsButton';
import {RunButton} from 'components/Run/RunButton';
import {TerminalButton} from 'components/Terminal/TerminalButton';
import {useCommandItems} from 'hooks/useCommandItems';
import {useLayout} from 'hooks/useLayout';
import {selectSettings} from 'store/settings/settingsSelectors';
import {selectActiveStatus} from 'store/tabs/tabsSelectors';
import {Breadcrumbs} from './Breadcrumbs';
import {EditorMenuButton} from './EditorMenuButton';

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

export const ContextBar = () => {
  const {isCompact} = useLayout();
  const {autosave} = useSelector(selectSettings);
  const getCommandItem = useCommandItems();

  return (
    <Header content={<Breadcrumbs />}>
      <QuickActionsButton />
      {!autosave && <SaveButton />}
      {!isCompact && <IconButton {...getCommandItem('find')} />}
      <TerminalButton />
      <EditorMenuButton />
      <RunButton />
    </Header>
  );
};
