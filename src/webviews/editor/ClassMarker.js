import {GutterMarker} from '@codemirror/view';

/** A gutter marker that only adds `elementClass` to its line's gutter elements. */
export class ClassMarker extends GutterMarker {
  constructor(elementClass) {
    super();
    this.elementClass = elementClass;
  }
}
