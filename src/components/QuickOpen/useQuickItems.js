import fuzzysort from 'fuzzysort';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useCommandItems} from 'hooks/useCommandItems';
import {useServices} from 'hooks/useServices';
import {createFileFinder} from 'services/quickOpen/FileFinder';
import {readRecentPaths} from 'services/quickOpen/recentFiles';
import {selectAvailableCommands} from 'store/commands/commandsSelectors';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectActivePath, selectHasActiveText} from 'store/tabs/tabsSelectors';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {getBaseName, getParentPath} from 'utils/paths';
import {TO_PAGE} from 'webviews/editor/protocol';

const SYMBOL_ICONS = {
  function: 'function-variant',
  type: 'cube-outline',
  variable: 'variable',
  heading: 'format-header-pound',
  rule: 'code-braces',
};

function filterByLabel(items, text) {
  if (text === '') {
    return items;
  }
  return fuzzysort
    .go(text, items, {key: 'label', threshold: 0, limit: items.length})
    .map(({obj, indexes}) => ({...obj, indexes}));
}

function useFileFinder(isNeeded) {
  const {projects, preferences} = useServices();
  const projectId = useSelector(selectOpenProjectId);

  return useAsyncValue(
    useCallback(async () => {
      if (!isNeeded || !projectId) {
        return null;
      }
      const {listProjectFiles} =
        await import('services/search/listProjectFiles');
      const paths = await listProjectFiles(projects.getFiles(projectId));
      return createFileFinder(
        paths,
        await readRecentPaths(preferences, projectId),
      );
    }, [isNeeded, projects, preferences, projectId]),
  );
}

function useSymbols(isNeeded) {
  const {editor} = useServices();
  return useAsyncValue(
    useCallback(
      async () =>
        isNeeded ? editor.page.sendRequest(TO_PAGE.listSymbols) : null,
      [isNeeded, editor],
    ),
  );
}

/**
 * Returns `{items, isLoading, error, retry}` for a result of `parseQuickQuery`. An item is
 * `{label, onPress}`, with optional `indexes` (matched offsets in `label`), `icon`, `path` and `detail`.
 */
export function useQuickItems({mode, text, line, column}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getCommandItem = useCommandItems();
  const commands = useSelector(selectAvailableCommands);
  const activePath = useSelector(selectActivePath);
  const hasText = useSelector(selectHasActiveText);
  const finder = useFileFinder(mode === 'files');
  const symbols = useSymbols(mode === 'symbols' && hasText);
  const createOpener = (path, position) => () =>
    dispatch(fileOpenRequested({path, ...position, takesFocus: true}));

  if (mode === 'commands') {
    const items = commands
      .filter(command => !command.isKeyRowOnly)
      .map(({id}) => getCommandItem(id));
    return {items: filterByLabel(items, text)};
  }
  if (mode === 'files') {
    const items = (finder.value?.findFiles(text) ?? []).map(
      ({path, indexes}) => {
        const label = getBaseName(path);
        return {
          label,
          path,
          indexes: indexes.map(index => index - (path.length - label.length)),
          detail: getParentPath(path),
          onPress: createOpener(path, {line, column}),
        };
      },
    );
    return {...finder, items};
  }
  if (!hasText) {
    return {items: [], needsFile: true};
  }
  if (mode === 'line') {
    const item = {
      label: t('quickOpen.goToLine', {line}),
      icon: 'format-list-numbered',
      onPress: createOpener(activePath, {line, column}),
    };
    return {items: line ? [item] : []};
  }
  const items = (symbols.value ?? []).map(({name, kind, ...position}) => ({
    label: name,
    icon: SYMBOL_ICONS[kind],
    detail: t('quickOpen.line', position),
    onPress: createOpener(activePath, position),
  }));
  return {...symbols, items: filterByLabel(items, text)};
}
