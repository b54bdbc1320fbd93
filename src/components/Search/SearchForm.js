import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/IconButton';
import {MatchOptions} from 'common/MatchOptions/MatchOptions';
import {SearchField} from 'common/TextField/SearchField';
import {TextField} from 'common/TextField/TextField';
import {useLayout} from 'hooks/useLayout';
import {getErrorMessage} from 'localization/i18n';
import {selectSearch} from 'store/search/searchSelectors';
import {
  queryChanged,
  searchPaneChanged,
  searchRequested,
} from 'store/search/searchSlice';
import {useStyles} from './styles';

const FieldToggle = ({isExpanded, ...buttonProps}) => (
  <IconButton
    size={20}
    color={isExpanded ? 'accentText' : 'textMuted'}
    aria-expanded={isExpanded}
    {...buttonProps}
  />
);

export const SearchForm = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {isCompact} = useLayout();
  const inputRef = useRef(null);
  const {
    query,
    replacement,
    error,
    isReplaceVisible,
    isFilterVisible,
    isPaneVisible,
    isFocusRequested,
  } = useSelector(selectSearch);
  const changeQuery = fields => dispatch(queryChanged(fields));
  const changePane = fields => dispatch(searchPaneChanged(fields));
  const submitQuery = () => dispatch(searchRequested());
  const getFieldError = field =>
    error?.details.field === field ? getErrorMessage(error) : null;

  useEffect(() => {
    if (isFocusRequested && isPaneVisible) {
      inputRef.current.focus();
      dispatch(searchPaneChanged({isFocusRequested: false}));
    }
  }, [isFocusRequested, isPaneVisible, dispatch]);

  const toggleFilter = () => {
    changePane({isFilterVisible: !isFilterVisible});
    // A hidden filter must not narrow the results.
    if (query.globs !== '') {
      changeQuery({globs: ''});
    }
  };

  return (
    <View style={[styles.form, isCompact && styles.compactForm]}>
      <SearchField
        ref={inputRef}
        label={t('search.query')}
        autoFocus={query.text === ''}
        value={query.text}
        error={getFieldError('text')}
        onChangeText={text => changeQuery({text})}
        onSubmitEditing={submitQuery}
      />
      <View style={styles.optionRow}>
        <MatchOptions options={query} onChange={changeQuery} />
        <View style={styles.row}>
          <FieldToggle
            icon="find-replace"
            label={t('editor.find.toggleReplace')}
            isExpanded={isReplaceVisible}
            onPress={() => changePane({isReplaceVisible: !isReplaceVisible})}
          />
          <FieldToggle
            icon="filter-outline"
            label={t('search.toggleFilter')}
            isExpanded={isFilterVisible}
            onPress={toggleFilter}
          />
        </View>
      </View>
      <View style={styles.fields}>
        {isReplaceVisible && (
          <TextField
            isLabelHidden
            icon="find-replace"
            label={t('editor.find.replacement')}
            placeholder={t('editor.find.replacement')}
            value={replacement}
            onChangeText={value => changePane({replacement: value})}
          />
        )}
        {isFilterVisible && (
          <TextField
            isLabelHidden
            icon="filter-outline"
            label={t('search.globs')}
            placeholder={t('search.globs')}
            hint={query.globs === '' ? t('search.globsHint') : null}
            enterKeyHint="search"
            value={query.globs}
            error={getFieldError('globs')}
            onChangeText={globs => changeQuery({globs})}
            onSubmitEditing={submitQuery}
          />
        )}
      </View>
    </View>
  );
};
