import {html} from '@codemirror/lang-html';
import {createCssSupport} from './css';

export function createHtmlSupport(options) {
  const {parser} = createCssSupport().language;
  return html({
    ...options,
    nestedLanguages: [{tag: 'style', attrs: ({lang}) => !lang, parser}],
    nestedAttributes: [
      {name: 'style', parser: parser.configure({top: 'Styles'})},
    ],
  });
}
