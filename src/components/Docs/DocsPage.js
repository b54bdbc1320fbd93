import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {MarkdownDocument} from 'common/Markdown/MarkdownDocument';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import {useStyles} from './styles';
import {useDocsPages} from './useDocsPages';

const GuideActions = ({page, nextPage}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();

  return (
    <View style={styles.actions}>
      {page.actions.map(({label, ...destination}, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => dispatch(destinationRequested(destination))}
        />
      ))}
      {nextPage && (
        <Button
          variant="plain"
          icon="arrow-right"
          label={t('docs.next', {title: nextPage.title})}
          onPress={() =>
            dispatch(
              destinationRequested({route: ROUTES.docs, itemId: nextPage.id}),
            )
          }
        />
      )}
    </View>
  );
};

export const DocsPage = ({itemId}) => {
  const styles = useStyles();
  const {guide, getPage} = useDocsPages();
  const page = getPage(itemId);

  return (
    <View style={styles.page}>
      <MarkdownDocument
        text={page.text}
        footer={
          page.actions && (
            <GuideActions
              page={page}
              nextPage={guide[guide.indexOf(page) + 1]}
            />
          )
        }
      />
    </View>
  );
};
