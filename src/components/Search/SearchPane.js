import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {Header} from 'common/Header/Header';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {selectSearch, selectSearchQuery} from 'store/search/searchSelectors';
import {searchPaneChanged, searchRequested} from 'store/search/searchSlice';
import {ReplaceFooter} from './ReplaceFooter';
import {ReplacePreviewDialog} from './ReplacePreviewDialog';
import {SearchForm} from './SearchForm';
import {SearchResults} from './SearchResults';
import {useStyles} from './styles';

export const SearchPane = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const store = useStore();
  const {isCompact, isShort} = useLayout();
  const dismissKeyboard = useDismissKeyboard();
  const hasQuery = useSelector(state => selectSearchQuery(state).text !== '');
  const {open: openDialog, ...preview} = useOverlayState();

  useFocusEffect(
    useCallback(() => {
      dispatch(searchPaneChanged({isPaneVisible: true}));
      return () => dispatch(searchPaneChanged({isPaneVisible: false}));
    }, [dispatch]),
  );

  const openPreview = useCallback(
    results => {
      const {query, replacement, summary} = selectSearch(store.getState());
      dismissKeyboard();
      openDialog({
        results,
        query,
        replacement,
        isTruncated: summary.isTruncated,
      });
    },
    [store, dismissKeyboard, openDialog],
  );

  return (
    <>
      <Header title={t('search.title')} hasBorder={isCompact}>
        <IconButton
          icon="refresh"
          label={t('search.refresh')}
          disabled={!hasQuery}
          onPress={() => dispatch(searchRequested())}
        />
      </Header>
      <View style={[styles.body, isShort && styles.columns]}>
        <ScrollView
          style={[styles.formFrame, isShort && styles.formColumn]}
          keyboardShouldPersistTaps="always">
          <SearchForm />
        </ScrollView>
        <View style={styles.body}>
          <View style={styles.body}>
            <SearchResults onPreview={openPreview} />
          </View>
          <ReplaceFooter onPreview={openPreview} />
        </View>
      </View>
      {preview.subject && (
        <ReplacePreviewDialog
          key={preview.key}
          {...preview.subject}
          isVisible={preview.isVisible}
          onClose={preview.close}
        />
      )}
    </>
  );
};
