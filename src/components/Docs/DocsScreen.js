import {useTranslation} from 'react-i18next';
import {ListDetailNavigator} from 'navigation/ListDetailNavigator';
import {DocsList} from './DocsList';
import {DocsPage} from './DocsPage';
import {useDocsPages} from './useDocsPages';

export const DocsScreen = () => {
  const {t} = useTranslation();
  const {guide, getPage} = useDocsPages();
  return (
    <ListDetailNavigator
      title={t('docs.title')}
      defaultItemId={guide[0].id}
      getItemTitle={pageId => getPage(pageId).title}
      List={DocsList}
      Detail={DocsPage}
    />
  );
};
