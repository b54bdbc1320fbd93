import {yaml} from '@codemirror/lang-yaml';
import {styleTags, tags} from '@lezer/highlight';
import {configureSupport} from './configureSupport';

const yamlTags = styleTags({
  'Literal BlockLiteralContent': tags.string,
  BlockLiteralHeader: tags.keyword,
});

export const createYamlSupport = () =>
  configureSupport(yaml(), {props: [yamlTags]});
