import throttle from 'lodash.throttle';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {MarkdownDocument} from 'common/Markdown/MarkdownDocument';
import {openExternalLink} from 'common/Markdown/openExternalLink';
import {useOpenProjectFiles} from 'hooks/useOpenProjectFiles';
import {useServices} from 'hooks/useServices';
import {decodeLink} from 'services/markdown/parseMarkdown';
import {readImage, resolveLinkPath} from 'services/markdown/projectLinks';
import {fileOpenRequested} from 'store/tabs/tabsSlice';
import {AppError} from 'utils/AppError';

const REFRESH_INTERVAL_MS = 250;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
const FRONT_MATTER_PATTERN = /^---\n((?:.*\n)*?)---(?:\n|$)/;

function useLiveText(textDocument) {
  const {editor} = useServices();
  const [text, setText] = useState(() => textDocument.text.toString());

  useEffect(() => {
    const refreshText = throttle(
      () => setText(textDocument.text.toString()),
      REFRESH_INTERVAL_MS,
      {leading: false},
    );
    editor.on('edited', refreshText).on('documentShown', refreshText);
    return () => {
      editor.off('edited', refreshText).off('documentShown', refreshText);
      refreshText.cancel();
    };
  }, [editor, textDocument]);

  return text;
}

/** The rendered form of the open Markdown file at `path`, updated while typing. */
export const MarkdownPreview = ({path, textDocument}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const files = useOpenProjectFiles();
  const text = useLiveText(textDocument);

  const loadImage = useCallback(
    async source => readImage(files, resolveLinkPath(source, path)),
    [files, path],
  );
  const followLink = useCallback(
    async href => {
      if (SCHEME_PATTERN.test(href)) {
        await openExternalLink(href);
        return;
      }
      const linkedPath = resolveLinkPath(decodeLink(href), path);
      if ((await files.getEntry(linkedPath))?.isDirectory !== false) {
        throw new AppError(
          'LINK_TARGET_MISSING',
          `href names no file: ${href}`,
          {href},
        );
      }
      dispatch(fileOpenRequested({path: linkedPath}));
    },
    [dispatch, files, path],
  );

  if (text.trim() === '') {
    return (
      <EmptyState
        icon="language-markdown-outline"
        title={t('editor.previewEmptyTitle')}
        message={t('editor.previewEmptyMessage')}
      />
    );
  }
  return (
    <MarkdownDocument
      text={text.replace(FRONT_MATTER_PATTERN, '```yaml\n$1```\n')}
      loadImage={loadImage}
      onLinkPress={followLink}
    />
  );
};
