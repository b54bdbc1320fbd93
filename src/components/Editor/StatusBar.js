import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BranchStatusItem} from 'components/Git/Indicators/BranchStatusItem';
import {LanguageStatusItem} from 'components/LanguagePicker/LanguageStatusItem';
import {ProblemsStatusItem} from 'components/Problems/ProblemsStatusItem';
import {getEncodingName, UTF_8} from 'services/documents/textCodec';
import {commandRequested} from 'store/commands/commandsActions';
import {selectSettings} from 'store/settings/settingsSelectors';
import {
  selectActiveStatus,
  selectCursor,
  selectHasActiveText,
} from 'store/tabs/tabsSelectors';
import {StatusItem} from './StatusItem';
import {useStyles} from './styles';
import {useIsEditorNarrow} from './useIsEditorNarrow';

const CursorItem = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isNarrow = useIsEditorNarrow();
  const {line, column, selectionLength} = useSelector(selectCursor);
  const position = t('editor.cursor', {line, column});
  const showsSelection = selectionLength > 0 && !isNarrow;
  const label = showsSelection
    ? `${position} ${t('editor.selectedCount', {count: selectionLength})}`
    : position;
  return (
    <StatusItem
      label={label}
      onPress={() => dispatch(commandRequested('goToLine'))}
    />
  );
};

const FileItems = () => {
  const {t} = useTranslation();
  const isNarrow = useIsEditorNarrow();
  const {tabWidth} = useSelector(selectSettings);
  const {indentUnit, lineEnding, hasMixedLineEndings, encoding} =
    useSelector(selectActiveStatus);
  const indentation =
    indentUnit === '\t'
      ? t('editor.tabs')
      : t('editor.spaces', {count: indentUnit?.length ?? tabWidth});

  return (
    <>
      <CursorItem />
      {!isNarrow && <StatusItem label={indentation} />}
      {!isNarrow && (
        <StatusItem
          label={
            hasMixedLineEndings ? t('editor.mixedLineEndings') : lineEnding
          }
        />
      )}
      {encoding !== UTF_8 && <StatusItem label={getEncodingName(encoding)} />}
      <LanguageStatusItem />
    </>
  );
};

export const StatusBar = () => {
  const styles = useStyles();
  const hasText = useSelector(selectHasActiveText);

  return (
    <View style={styles.statusBar}>
      <BranchStatusItem />
      <ProblemsStatusItem />
      <View style={styles.fill} />
      {hasText && <FileItems />}
    </View>
  );
};
