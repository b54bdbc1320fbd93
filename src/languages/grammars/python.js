import {python} from '@codemirror/lang-python';
import {styleTags, tags} from '@lezer/highlight';
import {configureSupport} from './configureSupport';

const pythonTags = styleTags({
  // `print` has been a function since Python 3.
  print: tags.function(tags.variableName),
  '"*" "**"': tags.operator,
  'Decorator/VariableName': tags.meta,
  'TypeDef/VariableName TypeDef/MemberExpression/VariableName': tags.typeName,
});

export const createPythonSupport = () =>
  configureSupport(python(), {props: [pythonTags]});
