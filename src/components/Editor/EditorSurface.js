import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {PageView} from 'common/PageView/PageView';
import {useServices} from 'hooks/useServices';
import {selectSettings} from 'store/settings/settingsSelectors';
import {selectHasActiveText} from 'store/tabs/tabsSelectors';
import {useTheme} from 'theme/useTheme';
import {DocumentPlaceholder} from './DocumentPlaceholder';
import {useStyles} from './styles';
import {useEditorFocus} from './useEditorFocus';

const loadEditorPage = () => import('webviews/generated/editorPage');

/** The editor page, covered by a placeholder while there is no text to show. */
export const EditorSurface = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {editor, nativeModules} = useServices();
  const {name: themeName} = useTheme();
  const {fontSize, tabWidth, wordWrap} = useSelector(selectSettings);
  const hasText = useSelector(selectHasActiveText);

  const pageViewRef = useEditorFocus();

  useEffect(() => {
    editor.configurePage({
      settings: {fontSize, tabWidth, wordWrap},
      themeName,
      platform: nativeModules.platform,
      phrases: t('editor.phrases', {returnObjects: true}),
    });
  }, [editor, nativeModules, t, themeName, fontSize, tabWidth, wordWrap]);

  return (
    <View style={styles.surface}>
      <View aria-hidden={!hasText} style={styles.fill}>
        <PageView
          ref={pageViewRef}
          label={t('editor.title')}
          loadPage={loadEditorPage}
          connection={editor.page}
        />
      </View>
      {!hasText && (
        <View style={styles.placeholder}>
          <DocumentPlaceholder />
        </View>
      )}
    </View>
  );
};
