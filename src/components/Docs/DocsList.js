import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {SearchField} from 'common/TextField/SearchField';
import {getSearchWords, includesAllWords} from 'utils/searchWords';
import {useStyles} from './styles';
import {useDocsPages} from './useDocsPages';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 72;

/** Returns the pages that hold every word of `query`, each with an excerpt around the first word. */
function searchPages(pages, query) {
  const words = getSearchWords(query);
  if (words.length === 0) {
    return pages;
  }
  return pages.flatMap(page => {
    const plainText = page.text
      .replace(/[*`#\\]|---/g, '')
      .replace(/[\s|]+/g, ' ');
    const start = Math.max(
      0,
      plainText.toLowerCase().indexOf(words[0]) - EXCERPT_LEAD_LENGTH,
    );
    const excerpt = `${start > 0 ? '…' : ''}${plainText.slice(start, start + EXCERPT_LENGTH).trim()}…`;
    return includesAllWords(`${plainText} ${page.title}`, query)
      ? [{...page, excerpt}]
      : [];
  });
}

export const DocsList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const pagesByGroup = useDocsPages();
  const [query, setQuery] = useState('');
  const groups = ['guide', 'reference']
    .map(name => ({name, pages: searchPages(pagesByGroup[name], query)}))
    .filter(({pages}) => pages.length > 0);

  return (
    <ScrollPage>
      <SearchField
        label={t('docs.search')}
        value={query}
        onChangeText={setQuery}
      />
      {groups.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('docs.noMatchTitle')}
          message={t('docs.noMatchMessage', {query})}
        />
      )}
      {groups.map(({name, pages}) => (
        <ListGroup key={name} title={t(`docs.${name}`)}>
          {pages.map(({id, icon, title, excerpt}) => (
            <ListRow
              key={id}
              title={title}
              subtitle={excerpt}
              leading={
                <Icon
                  name={icon}
                  color={id === selectedId ? 'accentText' : 'textMuted'}
                />
              }
              hasChevron={!selectedId}
              isSelected={id === selectedId}
              style={styles.row}
              onPress={() => onSelect(id)}
            />
          ))}
        </ListGroup>
      ))}
    </ScrollPage>
  );
};
