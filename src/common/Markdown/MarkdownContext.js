import {createContext, useMemo, useState} from 'react';
import {useServices} from 'hooks/useServices';
import {parseMarkdown} from 'services/markdown/parseMarkdown';
import {openExternalLink} from './openExternalLink';

/** Holds the result of `useMarkdownOptions` for the nodes of one document. */
export const MarkdownContext = createContext(null);

/** Holds `{renderCodeFooter, isStreaming}` apart, so that their change renders only code blocks. */
export const CodeBlockContext = createContext({});

/** Returns `parseMarkdown(text)`, reusing the previous result as the text grows. */
export function useParsedMarkdown(text) {
  const [state, setState] = useState(() => ({
    text,
    parsed: parseMarkdown(text),
  }));
  if (state.text === text) {
    return state.parsed;
  }
  const parsed = parseMarkdown(text, state.parsed);
  setState({text, parsed});
  return parsed;
}

export function useMarkdownOptions({
  references,
  onLinkPress = openExternalLink,
  loadImage,
}) {
  const {prompts} = useServices();
  return useMemo(() => {
    const openLink = async href => {
      try {
        await onLinkPress(href);
      } catch (error) {
        prompts.showError(error);
      }
    };
    return {references, openLink, loadImage};
  }, [references, onLinkPress, loadImage, prompts]);
}
