import 'core-js/stable/atob';
import 'core-js/stable/btoa';
import 'core-js/stable/dom-exception';
import 'core-js/stable/structured-clone';
import 'core-js/stable/url';
import {defineHidden, INSPECT_SYMBOL} from '../defineHidden';

const URL_PROPERTY_NAMES = [
  'href',
  'origin',
  'protocol',
  'username',
  'password',
  'host',
  'hostname',
  'port',
  'pathname',
  'search',
  'searchParams',
  'hash',
];

defineHidden(URL.prototype, {
  [INSPECT_SYMBOL](depth, options, inspect) {
    const entries = URL_PROPERTY_NAMES.map(name => [name, this[name]]);
    return `URL ${inspect(Object.fromEntries(entries), options)}`;
  },
});

defineHidden(URLSearchParams.prototype, {
  [INSPECT_SYMBOL](depth, options, inspect) {
    const pairs = [...this].map(pair =>
      pair.map(text => inspect(text, options)).join(' => '),
    );
    return pairs.length > 0
      ? `URLSearchParams { ${pairs.join(', ')} }`
      : 'URLSearchParams {}';
  },
});
