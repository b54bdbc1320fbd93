import {findProblems} from './findProblems';

self.addEventListener('message', ({data}) =>
  self.postMessage(findProblems(data)),
);
