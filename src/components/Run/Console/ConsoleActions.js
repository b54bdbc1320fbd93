import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ActionMenu} from 'common/ActionMenu/ActionMenu';
import {IconButton} from 'common/Button/IconButton';
import {getEventAnchor} from 'common/Touchable/Touchable';
import {useCopyText} from 'hooks/useCopyText';
import {useOverlayState} from 'hooks/useOverlayState';
import {getErrorMessage} from 'localization/i18n';
import {selectConsoleLines, selectRunSession} from 'store/run/runSelectors';
import {outputCleared} from 'store/run/runSlice';
import {filterLines, getPlainText, LEVEL_APPEARANCES} from './consoleLines';
import {SourceMenu} from './SourceMenu';

const formatFailure = failure => [
  getErrorMessage(failure),
  ...failure.frames.map(({path, line}) => `    at ${path}:${line}`),
];

/** Filter, go to source, copy and clear. With `isCollapsed`, all are in one menu. */
export const ConsoleActions = ({level, isCollapsed, onChangeLevel}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const menu = useOverlayState();
  const sourceMenu = useOverlayState();
  const lines = useSelector(selectConsoleLines);
  const failure = useSelector(state => selectRunSession(state)?.failure);
  const shownLines = filterLines(lines, level);
  const disabled = lines.length === 0 && !failure;

  const copyOutput = () => {
    const texts = shownLines.map(getPlainText);
    copyText(
      [...texts, ...(failure ? formatFailure(failure) : [])].join('\n'),
      t('run.outputCopied'),
    );
  };
  const actions = [
    {
      label: t('run.goToSource'),
      icon: 'file-code-outline',
      disabled: !shownLines.some(line => line.path !== null),
      onPress: event =>
        sourceMenu.open({
          lines: shownLines,
          anchor: getEventAnchor(event) ?? menu.subject,
        }),
    },
    {
      label: t('run.copyOutput'),
      icon: 'content-copy',
      disabled,
      onPress: copyOutput,
    },
    {
      label: t('run.clearOutput'),
      icon: 'playlist-remove',
      disabled,
      onPress: () => dispatch(outputCleared()),
    },
  ];
  const levelItems = ['all', ...Object.keys(LEVEL_APPEARANCES)].map(value => ({
    label: t(`run.levels.${value}`),
    icon: LEVEL_APPEARANCES[value]?.icon ?? 'format-list-bulleted',
    isChecked: value === level,
    startsGroup: value === 'all',
    onPress: () => onChangeLevel(value),
  }));
  const idleIcon = isCollapsed ? 'dots-horizontal' : 'filter-variant';
  const title = t(isCollapsed ? 'run.consoleOptions' : 'run.filter');

  return (
    <>
      <IconButton
        icon={level === 'all' ? idleIcon : 'filter-check'}
        size={20}
        color={level === 'all' ? 'textMuted' : 'accentText'}
        label={title}
        disabled={disabled && level === 'all'}
        onPress={event => menu.open(getEventAnchor(event))}
      />
      {!isCollapsed &&
        actions.map(action => (
          <IconButton key={action.label} size={20} {...action} />
        ))}
      <ActionMenu
        title={title}
        items={[...(isCollapsed ? actions : []), ...levelItems]}
        anchor={menu.subject}
        isVisible={menu.isVisible}
        onClose={menu.close}
      />
      {sourceMenu.subject && (
        <SourceMenu
          {...sourceMenu.subject}
          isVisible={sourceMenu.isVisible}
          onClose={sourceMenu.close}
        />
      )}
    </>
  );
};
