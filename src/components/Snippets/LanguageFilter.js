import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ToggleChip} from 'common/Chip/Chip';
import {getLanguageById} from 'languages/languages';
import {useStyles} from './styles';

/** "All", then `firstId`, then the other languages that have snippets. */
export const LanguageFilter = ({snippets, firstId, selectedId, onSelect}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const languageIds = [
    ...new Set([null, firstId, ...snippets.map(snippet => snippet.language)]),
  ];

  return (
    <View role="radiogroup" aria-label={t('snippets.languageFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.filters}>
        {languageIds.map(id => (
          <ToggleChip
            key={id}
            role="radio"
            label={id ? getLanguageById(id).name : t('snippets.all')}
            isChecked={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
};
