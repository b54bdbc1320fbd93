import {listProperties} from './listProperties';
import {isObject, previewValue} from './previewValue';

const PAGE_SIZE = 100;
const SCOPE_KINDS = ['local', 'closure', 'module'];

// `with` needs sloppy mode, which a function from the constructor has.
// eslint-disable-next-line no-new-func
const evaluateInScope = new Function(
  '__scope',
  '__expression',
  'with (__scope) return eval(__expression)',
);

/** Returns `{value}`, or null for a binding that is not initialised yet. */
function tryRead(readValue) {
  try {
    return {value: readValue()};
  } catch (error) {
    if (error instanceof ReferenceError) {
      return null;
    }
    throw error;
  }
}

/** The variables of the paused function. `scopes` is the list that compiler/DebugHooks.js generates. */
export class PausedFrame {
  constructor(getThis, scopes) {
    this.thisValue = tryRead(getThis)?.value;
    this.propertyLoaders = [];
    this.bindings = new Map();
    for (const [kind, [names, access]] of scopes) {
      names.forEach((name, index) => {
        if (!this.bindings.has(name)) {
          this.bindings.set(name, {
            kind,
            get: () => access(index, false),
            set: value => access(index, true, value),
          });
        }
      });
    }
  }

  /** Returns `{kind, variables}` for each kind of scope that has a variable. */
  describeScopes() {
    const entriesByKind = {local: [], closure: [], module: []};
    for (const [name, {kind, get}] of this.bindings) {
      const result = tryRead(get);
      if (result) {
        entriesByKind[kind].push({name, value: result.value});
      }
    }
    if (this.hasInformativeThis()) {
      entriesByKind.local.push({name: 'this', value: this.thisValue});
    }
    return SCOPE_KINDS.filter(kind => entriesByKind[kind].length > 0).map(
      kind => ({
        kind,
        variables: entriesByKind[kind].map(entry => this.describeEntry(entry)),
      }),
    );
  }

  // Outside a method, `this` is the global object or the empty `exports`.
  hasInformativeThis() {
    const {thisValue} = this;
    return (
      isObject(thisValue) &&
      thisValue !== globalThis &&
      previewValue(thisValue) !== '{}'
    );
  }

  getProperties(reference) {
    try {
      return this.propertyLoaders[reference]();
    } catch (error) {
      return [this.describeEntry({name: '[[Error]]', value: error})];
    }
  }

  evaluate(expression) {
    const scope = Object.create(null);
    for (const [name, {get, set}] of this.bindings) {
      Object.defineProperty(scope, name, {get, set});
    }
    const isObjectLiteral = /^\s*\{[^]*\}\s*$/.test(expression);
    const code = isObjectLiteral ? `(${expression})` : expression;
    let value;
    let isError = false;
    try {
      value = evaluateInScope.call(this.thisValue, scope, code);
    } catch (error) {
      value = error;
      isError = true;
    }
    return {
      variable: this.describeEntry({name: expression, value}),
      isError,
      scopes: this.describeScopes(),
    };
  }

  addReference(loadProperties) {
    return this.propertyLoaders.push(loadProperties) - 1;
  }

  describeEntry({name, value, preview = previewValue(value)}) {
    const reference =
      typeof value === 'object' && value !== null
        ? this.addReference(() => this.describePage(listProperties(value), 0))
        : null;
    return {name, preview, reference};
  }

  /** Describes a page of `properties`; a last variable with `isRemainder` refers to the next page. */
  describePage(properties, startIndex) {
    const endIndex = Math.min(properties.count, startIndex + PAGE_SIZE);
    const variables = [];
    for (let index = startIndex; index < endIndex; index++) {
      variables.push(this.describeEntry(properties.getEntry(index)));
    }
    if (endIndex < properties.count) {
      variables.push({
        name: '…',
        preview: `${properties.count - endIndex} more`,
        isRemainder: true,
        reference: this.addReference(() =>
          this.describePage(properties, endIndex),
        ),
      });
    }
    return variables;
  }
}
