import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/List/ListRow';
import {SearchField} from 'common/TextField/SearchField';
import {searchLanguages} from 'languages/searchLanguages';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';

const LanguageRow = ({language, isSelected, onPress}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const [extension] = language.extensions;
  const extensionText = extension && (
    <AppText variant="code" color="textMuted">{`.${extension}`}</AppText>
  );

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={language.name}
      isSelected={isSelected}
      leading={
        <Icon name={language.icon} color={colors.syntax[language.color]} />
      }
      trailing={
        isSelected ? <Icon name="check" color="accentText" /> : extensionText
      }
      style={styles.row}
      onPress={onPress}
    />
  );
};

/** A searchable list of the languages. In `selectedId` and `onSelect(id)`, null means Auto-detect. */
export const LanguagePicker = ({
  selectedId,
  offersAutoDetect = true,
  onSelect,
  isVisible,
  onClose,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  const autoDetect = {
    id: null,
    name: t('languages.autoDetect'),
    icon: 'auto-fix',
    color: 'comment',
    extensions: [],
  };
  const matches = searchLanguages(query);
  const languages = query.trim()
    ? matches
    : [
        ...(offersAutoDetect ? [autoDetect] : []),
        ...matches.filter(({id}) => id === selectedId),
        ...matches.filter(({id}) => id !== selectedId),
      ];

  const selectLanguage = ({id}) => {
    onSelect(id);
    onClose();
  };

  return (
    <Dialog
      isFullHeight
      title={t('languages.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={t('languages.search')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() =>
            query.trim() && matches[0] && selectLanguage(matches[0])
          }
        />
      </View>
      {languages.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('languages.noMatchTitle')}
          message={t('languages.noMatchMessage')}
        />
      ) : (
        <FlatList
          key={query}
          data={languages}
          initialNumToRender={16}
          keyExtractor={({name}) => name}
          keyboardShouldPersistTaps="always"
          renderItem={({item}) => (
            <LanguageRow
              language={item}
              isSelected={item.id === selectedId}
              onPress={() => selectLanguage(item)}
            />
          )}
        />
      )}
    </Dialog>
  );
};
