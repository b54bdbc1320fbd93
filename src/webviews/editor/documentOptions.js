import {Facet} from '@codemirror/state';

/** The state's `{documentId, path, languageId, indentUnit, isReadOnly}`. */
export const documentOptions = Facet.define({combine: values => values[0]});
