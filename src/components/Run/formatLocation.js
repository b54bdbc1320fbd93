import {getBaseName} from 'utils/paths';

/** Returns "a.js:3" for line 3 of "src/a.js". */
export const formatLocation = ({path, line}) => `${getBaseName(path)}:${line}`;
