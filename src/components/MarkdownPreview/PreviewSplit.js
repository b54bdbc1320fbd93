import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {createLazyComponent} from 'common/Lazy/createLazyComponent';
import {useCloseOnBack} from 'hooks/useBackButton';
import {useDismissKeyboard} from 'hooks/useKeyboard';
import {useServices} from 'hooks/useServices';
import {selectShowsMarkdownPreview} from 'store/layout/layoutSelectors';
import {previewToggled} from 'store/layout/layoutSlice';
import {selectOpenProjectId} from 'store/projects/projectsSelectors';
import {selectActivePath} from 'store/tabs/tabsSelectors';
import {createStyles} from 'theme/createStyles';

const MIN_SIDE_BY_SIDE_WIDTH = 720;

const MarkdownPreview = createLazyComponent(
  () => import('./MarkdownPreview'),
  'MarkdownPreview',
);

/** Puts the Markdown preview beside `children`, the editor, or over it where both do not fit. */
export const PreviewSplit = ({children}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {documents} = useServices();
  const dismissKeyboard = useDismissKeyboard();
  const projectId = useSelector(selectOpenProjectId);
  const path = useSelector(selectActivePath);
  const showsPreview = useSelector(selectShowsMarkdownPreview);
  const [fitsBoth, setFitsBoth] = useState(false);
  const textDocument = showsPreview && documents.getDocument(projectId, path);
  const coversEditor = Boolean(textDocument) && !fitsBoth;
  useCloseOnBack(Boolean(textDocument), () => dispatch(previewToggled()));

  useEffect(() => {
    if (coversEditor) {
      dismissKeyboard();
    }
  }, [coversEditor, dismissKeyboard]);

  return (
    <View
      style={styles.split}
      onLayout={event =>
        setFitsBoth(event.nativeEvent.layout.width >= MIN_SIDE_BY_SIDE_WIDTH)
      }>
      <View aria-hidden={coversEditor} style={styles.half}>
        {children}
      </View>
      {textDocument && (
        <View
          style={[
            styles.preview,
            coversEditor
              ? StyleSheet.absoluteFill
              : [styles.half, styles.divider],
          ]}>
          <MarkdownPreview
            key={textDocument.id}
            path={path}
            textDocument={textDocument}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  split: {flex: 1, flexDirection: 'row'},
  half: {flex: 1, minWidth: 0},
  preview: {backgroundColor: colors.editorBackground},
  divider: {borderLeftWidth: 1, borderColor: colors.border},
}));
