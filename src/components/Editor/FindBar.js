import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {FadeInView} from 'common/FadeInView/FadeInView';
import {
  DEFAULT_MATCH_OPTIONS,
  MatchOptions,
} from 'common/MatchOptions/MatchOptions';
import {TextField} from 'common/TextField/TextField';
import {useCloseOnBack} from 'hooks/useBackButton';
import {useCommandHandler} from 'hooks/useCommandHandler';
import {useCommandItems} from 'hooks/useCommandItems';
import {useEventListener} from 'hooks/useEventListener';
import {useHardwareShortcuts} from 'hooks/useHardwareShortcuts';
import {useServices} from 'hooks/useServices';
import {getErrorMessage} from 'localization/i18n';
import {getSelectionQuery} from 'services/documents/textPositions';
import {
  selectHasActiveText,
  selectIsActiveFileEditable,
} from 'store/tabs/tabsSelectors';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {TO_APP, TO_PAGE} from 'webviews/editor/protocol';
import {useStyles} from './styles';

const MatchCount = ({matchCount, position}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const countKey = position ? 'editor.find.position' : 'editor.find.matches';
  return (
    <AppText
      aria-live="polite"
      variant="small"
      color={matchCount ? 'textMuted' : 'danger'}
      style={styles.matchCount}>
      {matchCount
        ? t(countKey, {position, count: matchCount})
        : t('editor.find.noMatches')}
    </AppText>
  );
};

const ReplaceRow = ({hasMatches}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {editor} = useServices();
  const [replacement, setReplacement] = useState('');
  const replaceMatches = replacesAll =>
    editor.page.sendMessage(TO_PAGE.replaceMatches, {replacement, replacesAll});

  return (
    <View style={styles.findRow}>
      <TextField
        isLabelHidden
        variant="code"
        label={t('editor.find.replacement')}
        placeholder={t('editor.find.replacement')}
        submitBehavior="submit"
        value={replacement}
        style={styles.replaceField}
        onChangeText={setReplacement}
        onSubmitEditing={() => replaceMatches(false)}
      />
      <Button
        variant="plain"
        label={t('editor.find.replaceOne')}
        disabled={!hasMatches}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => replaceMatches(false)}
      />
      <Button
        variant="plain"
        label={t('editor.find.replaceAll')}
        disabled={!hasMatches}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => replaceMatches(true)}
      />
    </View>
  );
};

export const FindBar = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {editor} = useServices();
  const getCommandItem = useCommandItems();
  const hasText = useSelector(selectHasActiveText);
  const isEditable = useSelector(selectIsActiveFileEditable);
  const inputRef = useRef(null);
  /** "closed", "find" or "replace". */
  const [mode, setMode] = useState('closed');
  const [pattern, setPattern] = useState('');
  const [options, setOptions] = useState(DEFAULT_MATCH_OPTIONS);
  const [result, setResult] = useState({});
  const [hasFocus, setHasFocus] = useState(false);
  const activePattern = mode === 'closed' ? '' : pattern;

  useEffect(() => {
    const sendQuery = () =>
      editor.page.sendMessage(TO_PAGE.setFindQuery, {
        pattern: activePattern,
        options,
      });
    sendQuery();
    editor.page.on('connected', sendQuery);
    return () => {
      editor.page.off('connected', sendQuery);
    };
  }, [editor, activePattern, options]);
  useEventListener(editor.page, TO_APP.findResult, setResult);

  const openBar = newMode => {
    setPattern(getSelectionQuery(editor.activeDocument) || pattern);
    setMode(newMode);
    inputRef.current?.focus();
  };
  const closeBar = () => {
    setMode('closed');
    editor.focusEditor();
  };
  useCommandHandler('find', () => openBar('find'));
  useCommandHandler('replace', () => openBar('replace'));

  const isOpen = mode !== 'closed' && hasText;
  useCloseOnBack(isOpen, () => setMode('closed'));
  useHardwareShortcuts({Escape: closeBar}, isOpen && hasFocus);

  if (!isOpen) {
    return null;
  }

  const hasMatches = result.matchCount > 0;
  const findNext = getCommandItem('findNext');
  return (
    <FadeInView role="search" style={styles.findBar}>
      <View style={styles.findRow}>
        <TextField
          ref={inputRef}
          autoFocus
          selectTextOnFocus
          isLabelHidden
          variant="code"
          label={t('editor.find.query')}
          placeholder={t('editor.find.query')}
          enterKeyHint="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={pattern}
          error={result.error && getErrorMessage(result.error)}
          accessory={
            pattern !== '' && !result.error && <MatchCount {...result} />
          }
          style={styles.findField}
          onChangeText={setPattern}
          onSubmitEditing={findNext.onPress}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
        />
        <View style={styles.findButtons}>
          <MatchOptions options={options} onChange={setOptions} />
          <View style={styles.row}>
            <IconButton
              icon="find-replace"
              label={t('editor.find.toggleReplace')}
              aria-expanded={mode === 'replace'}
              color={mode === 'replace' ? 'accentText' : 'textMuted'}
              disabled={!isEditable}
              onPress={() => setMode(mode === 'replace' ? 'find' : 'replace')}
            />
            <IconButton
              {...getCommandItem('findPrevious')}
              disabled={!hasMatches}
            />
            <IconButton {...findNext} disabled={!hasMatches} />
            <IconButton
              icon="close"
              label={t('editor.find.close')}
              onPress={closeBar}
            />
          </View>
        </View>
      </View>
      {mode === 'replace' && isEditable && (
        <ReplaceRow hasMatches={hasMatches} />
      )}
    </FadeInView>
  );
};
