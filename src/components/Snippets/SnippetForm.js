import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Dialog} from 'common/Dialog/Dialog';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {TextField} from 'common/TextField/TextField';
import {LanguagePicker} from 'components/LanguagePicker/LanguagePicker';
import {useOverlayState} from 'hooks/useOverlayState';
import {useServices} from 'hooks/useServices';
import {getLanguageById} from 'languages/languages';
import {getErrorMessage} from 'localization/i18n';
import {getSnippetErrors} from 'services/snippets/snippetRules';
import {snippetsRefreshRequested} from 'store/snippets/snippetsSlice';
import {SnippetPreview} from './SnippetPreview';
import {useStyles} from './styles';

const PREVIEW_LINE_COUNT = 12;

/** Creates a snippet, or edits it if `initialSnippet` has an id. */
export const SnippetForm = ({initialSnippet, isVisible, onSaved, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {loadSnippets, prompts} = useServices();
  const languagePicker = useOverlayState();
  const [changes, setChanges] = useState({});
  const [phase, setPhase] = useState('editing');
  const snippet = {...initialSnippet, ...changes};
  const errors = getSnippetErrors(snippet);

  const getFieldProps = name => {
    // An empty field is not an error until the user has touched it or tried to save.
    const showsError =
      errors[name] &&
      (snippet[name] !== '' || name in changes || phase === 'rejected');
    return {
      label: t(`snippets.fields.${name}`),
      value: snippet[name],
      error: showsError && getErrorMessage(errors[name]),
      onChangeText: text =>
        setChanges(previous => ({...previous, [name]: text})),
    };
  };

  const saveSnippet = async () => {
    if (Object.keys(errors).length > 0) {
      setPhase('rejected');
      return;
    }
    setPhase('saving');
    try {
      await (await loadSnippets()).saveSnippet(snippet);
      dispatch(snippetsRefreshRequested());
      onSaved(snippet);
      onClose();
      prompts.showToast(t('snippets.saved', {title: snippet.title.trim()}));
    } catch (error) {
      setPhase('editing');
      prompts.showError(error);
    }
  };

  const closeForm = async () => {
    const question = {
      title: t('snippets.discardTitle'),
      message: t('snippets.discardMessage'),
      label: t('snippets.discard'),
    };
    if (
      Object.keys(changes).length === 0 ||
      (await prompts.confirm(question))
    ) {
      onClose();
    }
  };

  return (
    <>
      <Dialog
        width={560}
        title={t(snippet.id ? 'snippets.editTitle' : 'snippets.newSnippet')}
        actions={[
          {
            label: t('common.save'),
            variant: 'primary',
            disabled: phase === 'saving',
            onPress: saveSnippet,
          },
        ]}
        isVisible={isVisible}
        onClose={closeForm}>
        <TextField isProse {...getFieldProps('title')} />
        <TextField
          variant="code"
          hint={t('snippets.fields.prefixHint')}
          {...getFieldProps('prefix')}
        />
        <ListGroup>
          <ListRow
            hasChevron
            title={t('snippets.fields.language')}
            value={getLanguageById(snippet.language).name}
            style={styles.languageRow}
            onPress={() => languagePicker.open()}
          />
        </ListGroup>
        <TextField
          multiline
          variant="code"
          hint={t('snippets.fields.bodyHint')}
          inputStyle={styles.bodyInput}
          {...getFieldProps('body')}
        />
        {!errors.body && (
          <View style={styles.previewField}>
            <AppText variant="label" weight="medium">
              {t('snippets.fields.preview')}
            </AppText>
            <SnippetPreview
              snippet={snippet}
              maxLineCount={PREVIEW_LINE_COUNT}
              style={styles.preview}
            />
          </View>
        )}
      </Dialog>
      <LanguagePicker
        key={languagePicker.key}
        offersAutoDetect={false}
        selectedId={snippet.language}
        isVisible={languagePicker.isVisible}
        onSelect={language => setChanges(previous => ({...previous, language}))}
        onClose={languagePicker.close}
      />
    </>
  );
};
