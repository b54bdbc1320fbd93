import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {Chip} from 'common/Chip/Chip';
import {Icon} from 'common/Icon/Icon';
import {SectionTitle} from 'common/List/ListGroup';
import {getEventAnchor, Touchable} from 'common/Touchable/Touchable';
import {getLanguageById} from 'languages/languages';
import {snippetInsertRequested} from 'store/snippets/snippetsSlice';
import {useTheme} from 'theme/useTheme';
import {SnippetPreview} from './SnippetPreview';
import {useStyles} from './styles';

const PREVIEW_LINE_COUNT = 5;

const SnippetCard = ({snippet, showsLanguage, onOpenMenu}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const {title, prefix} = snippet;
  const language = getLanguageById(snippet.language);

  return (
    <View>
      <Touchable
        label={title}
        accessibilityHint={`${language.name}. ${t('snippets.insertHint')}`}
        style={styles.card}
        onPress={() => dispatch(snippetInsertRequested(snippet))}
        onOpenMenu={anchor => onOpenMenu({snippet, anchor})}>
        <View style={styles.cardHeader}>
          {showsLanguage && (
            <Icon
              name={language.icon}
              size={18}
              color={colors.syntax[language.color]}
            />
          )}
          <AppText weight="semiBold" numberOfLines={2} style={styles.cardTitle}>
            {title}
          </AppText>
          {prefix !== '' && (
            <Chip variant="code" label={prefix} style={styles.prefix} />
          )}
        </View>
        <SnippetPreview snippet={snippet} maxLineCount={PREVIEW_LINE_COUNT} />
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        size={20}
        label={t('snippets.actionsFor', {title})}
        style={styles.cardMenuButton}
        onPress={event => onOpenMenu({snippet, anchor: getEventAnchor(event)})}
      />
    </View>
  );
};

export const SnippetList = ({snippets, ...cardProps}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const sections = [
    {key: 'yours', data: snippets.filter(snippet => !snippet.builtIn)},
    {key: 'builtIn', data: snippets.filter(snippet => snippet.builtIn)},
  ];

  return (
    <SectionList
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={snippet => snippet.id}
      renderItem={({item}) => <SnippetCard snippet={item} {...cardProps} />}
      renderSectionHeader={({section}) => (
        <SectionTitle style={styles.sectionTitle}>
          {t(`snippets.${section.key}`)}
        </SectionTitle>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
    />
  );
};
