/* global exportLibrary */
import {formatWithOptions, inspect} from 'node-inspect-extracted';

exportLibrary({formatWithOptions, inspect});
