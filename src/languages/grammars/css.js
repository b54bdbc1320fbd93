import {css} from '@codemirror/lang-css';
import {styleTags, tags} from '@lezer/highlight';
import {configureSupport} from './configureSupport';

const cssTags = styleTags({
  Callee: tags.function(tags.variableName),
  CallTag: tags.function(tags.variableName),
  VariableName: tags.special(tags.variableName),
  'KeywordQuery KeyframeRangeName': tags.atom,
});

export const createCssSupport = () =>
  configureSupport(css(), {props: [cssTags]});
