import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Header} from 'common/Header/Header';
import {LoadingState} from 'common/Progress/LoadingState';
import {SearchField} from 'common/TextField/SearchField';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {appliesToLanguage} from 'services/snippets/snippetLanguages';
import {selectSnippets} from 'store/snippets/snippetsSelectors';
import {snippetsRefreshRequested} from 'store/snippets/snippetsSlice';
import {
  selectActiveLanguageId,
  selectHasSelection,
} from 'store/tabs/tabsSelectors';
import {includesAllWords} from 'utils/searchWords';
import {LanguageFilter} from './LanguageFilter';
import {SnippetList} from './SnippetList';
import {SnippetMenu} from './SnippetMenu';
import {useStyles} from './styles';
import {useSelectionBody} from './useSelectionBody';

const DEFAULT_LANGUAGE_ID = 'javascript';

function filterSnippets(snippets, query, languageId) {
  return snippets.filter(
    snippet =>
      (!languageId || appliesToLanguage(snippet, languageId)) &&
      includesAllWords(
        `${snippet.title} ${snippet.prefix} ${snippet.body}`,
        query,
      ),
  );
}

/** The language filter follows the open file until the user picks another; null is "All". */
function useLanguageFilter(snippets) {
  const fileLanguageId = useSelector(selectActiveLanguageId);
  const [choice, setChoice] = useState(null);
  const hasSnippets = snippets?.some(snippet =>
    appliesToLanguage(snippet, fileLanguageId),
  );
  const defaultId = hasSnippets ? fileLanguageId : null;

  return {
    fileLanguageId,
    defaultId,
    languageId:
      choice?.fileLanguageId === fileLanguageId ? choice.languageId : defaultId,
    chooseLanguage: languageId => setChoice({fileLanguageId, languageId}),
  };
}

export const SnippetsPane = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {events} = useServices();
  const snippets = useSelector(selectSnippets);
  const hasSelection = useSelector(selectHasSelection);
  const getSelectionBody = useSelectionBody();
  const [query, setQuery] = useState('');
  const {fileLanguageId, defaultId, languageId, chooseLanguage} =
    useLanguageFilter(snippets);
  const menu = useOverlayState();

  useEffect(() => {
    dispatch(snippetsRefreshRequested());
  }, [dispatch]);

  const showSavedSnippet = snippet => {
    setQuery('');
    if (languageId && !appliesToLanguage(snippet, languageId)) {
      chooseLanguage(snippet.language);
    }
  };
  const openForm = initialSnippet =>
    events.emit('snippetFormRequested', {
      initialSnippet,
      onSaved: showSavedSnippet,
    });
  const openNewForm = (body, language) =>
    openForm({
      title: '',
      prefix: '',
      body,
      language: language ?? DEFAULT_LANGUAGE_ID,
    });
  const newAction = {
    label: t('snippets.newSnippet'),
    icon: 'plus',
    onPress: () => openNewForm('', languageId ?? fileLanguageId),
  };
  const matches = snippets && filterSnippets(snippets, query, languageId);

  return (
    <>
      <Header title={t('snippets.title')}>
        {hasSelection && (
          <IconButton
            label={t('snippets.fromSelection')}
            icon="text-box-plus-outline"
            onPress={() => openNewForm(getSelectionBody(), fileLanguageId)}
          />
        )}
        <IconButton color="accentText" {...newAction} />
      </Header>
      <View style={styles.column}>
        <View style={styles.search}>
          <SearchField
            label={t('snippets.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        {!snippets && <LoadingState />}
        {snippets && (
          <LanguageFilter
            snippets={snippets}
            firstId={defaultId}
            selectedId={languageId}
            onSelect={chooseLanguage}
          />
        )}
        {matches?.length === 0 && (
          <EmptyState
            icon="magnify"
            title={t('snippets.noMatchTitle')}
            message={t('snippets.noMatchMessage')}
            actions={[newAction]}
          />
        )}
        {matches?.length > 0 && (
          <SnippetList
            key={languageId}
            snippets={matches}
            showsLanguage={!languageId}
            onOpenMenu={menu.open}
          />
        )}
      </View>
      {menu.subject && (
        <SnippetMenu
          {...menu.subject}
          isVisible={menu.isVisible}
          onEdit={openForm}
          onClose={menu.close}
        />
      )}
    </>
  );
};
