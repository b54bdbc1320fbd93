// Programs whose output must equal Node's. A string is the text of a.js; in an
// object, the first file is the entry. Each runs with and without debug hooks.
export const LANGUAGE_PROGRAMS = {
  closures: `
    const createCounter = () => { let count = 0; return () => ++count; };
    const next = createCounter(); next();
    const getters = []; for (let i = 0; i < 3; i++) getters.push(() => i);
    console.log(next(), getters.map(get => get()));`,
  classes: `
    class Shape { static count = 0; #sides; static { Shape.kind = 'shape'; }
      constructor(sides) { this.#sides = sides; Shape.count++; }
      get sides() { return this.#sides; } static has(value) { return #sides in value; } }
    class Square extends Shape { size = 2; constructor() { super(4); } area = () => this.size ** 2; }
    const square = new Square();
    console.log(square, square.sides, square.area(), Shape.has(square), Square, Shape.kind);`,
  generators: `
    function* fibonacci() { let [a, b] = [0, 1]; try { for (;;) { yield a; [a, b] = [b, a + b]; } } finally { console.log('closed'); } }
    function* take(source, count) { for (const value of source) { if (count-- === 0) return; yield value; } }
    console.log([...take(fibonacci(), 10)], fibonacci);`,
  destructuring: `
    const {a, b: {c = 3, ...rest}, list: [, second, ...tail]} = {a: 1, b: {d: 4}, list: [1, 2, 3]};
    const swap = ([x, y] = [1, 2], scale = () => x * y) => [y, x, scale()];
    console.log(a, c, rest, second, tail, swap());`,
  'labels and bare bodies': `
    outer: for (let i = 0; i < 3; i++) inner: for (let j = 0; j < 3; j++)
      if (j === 1) continue outer; else if (i === 2) break outer; else console.log(i, j)
    let n = 0; do n++; while (n < 3) console.log(n)
    if (n) if (!n) console.log('a'); else console.log('b')
    block: { console.log('in'); break block; }`,
  'two labels on one loop': `
    function count() { outer: inner: for (let i = 0; i < 3; i++) { for (;;) { if (i === 1) continue outer; console.log(i); continue inner; } } }
    count(); console.log(String(count));`,
  'switch fallthrough': `
    for (const value of [1, 2, 3, 4]) switch (value) {
      case 1: case 2: const half = value / 2; console.log(half); break;
      default: console.log('default'); case 4: console.log('four'); }`,
  'try, catch and finally': `
    function attempt() { try { throw {code: 7}; } catch ({code}) { return code; } finally { console.log('finally'); } }
    try { null.x; } catch (error) { console.log(error instanceof TypeError); }
    try { throw 1, 2; } catch (value) { console.log(value, attempt()); }`,
  'strict mode directives': `
    function sloppy() { return typeof this; }
    function strict() { 'use strict'
      return typeof this }
    async function strictAsync() { "use strict"; console.log(typeof this); }
    console.log(sloppy(), strict(), this); strictAsync();`,
  hoisting: `
    console.log(typeof early, late); function early() {} var late = 1;
    try { value; } catch (error) { console.log(error.name); } let value = 1;
    (function () { console.log(arguments.length, [...arguments]); })(1, 2);
    with ({scoped: 5}) console.log(scoped);`,
  'automatic semicolons': `
    const a = 1
    const b = a
    ;[a, b].forEach(x => console.log(x))
    const make = () => ({a})
    const pair = x =>
      (x, x + 1)
    function none() { return
      1 }
    console.log(make(), pair(1), none())`,
  'many variables': `
    ${Array.from({length: 20}, (_, index) => `let v${index} = ${index};`).join(' ')}
    function sum(get = () => v19) { const [a, b, c, d, e, f, g, h, i, j, k, l, m] = 'abcdefghijklm'; return a + m + get(); }
    console.log(sum());`,
  'regular expressions': String.raw`
    const {groups} = /(?<year>\d{4})-(?<month>\d\d)/.exec('on 2024-05');
    console.log({...groups}, 'a1b22'.replace(/\d+/g, n => n * 2), [...'x y'.matchAll(/\w/g)].map(m => m.index), /\p{L}+/u.test('é'), /(?<=\$)\d/.exec('$5')[0]);`,
  'templates and strings': `
    const tag = (parts, ...values) => parts.raw.join('|') + values;
    console.log(tag\`a\\n\${1}b\${2}\`, 'né😀'.length, [...'né😀'], 'abc'.at(-1).padStart(3, '.'), 'a-b'.replaceAll('-', '+'), 'e\\u0301'.normalize().length);`,
  numbers: `
    console.log(0.1 + 0.2, 1e21, -0, 5e-7, (255).toString(16), (1.005).toFixed(2), 2n ** 70n, NaN, 7 % -3, 1 / 3, Number.MAX_SAFE_INTEGER, Math.hypot(3, 4));`,
  'array methods': `
    const values = [3, 1, 2];
    console.log(values.toSorted(), values.with(0, 9), [[1, [2]]].flat(2), values.findLast(v => v > 1), Array.from({length: 3}, (_, i) => i * i), values.reduce((a, b) => a + b));`,
  'proxies and symbols': `
    const proxy = new Proxy({}, {get: (target, key) => String(key)});
    const range = {*[Symbol.iterator]() { yield 1; yield 2; }, [Symbol.toPrimitive]: () => 42};
    console.log(proxy.name, [...range], +range, Symbol('s'), Reflect.ownKeys({b: 1, 2: 1, a: 1}));`,
  'optional chaining and logical assignment': `
    const config = {a: null}; config.a ??= 1; config.b ||= 2; config.a &&= 3;
    console.log(config?.c?.d, config.f?.(), config, 1_000);`,
  JSON: `
    console.log(JSON.stringify({a: [1, undefined], d: new Date(0), n: NaN, toString: 1}, null, 2));
    console.log(JSON.parse('{"a":[1,2]}', (key, value) => typeof value === 'number' ? value * 2 : value));`,
  'typed arrays': `
    const view = new DataView(new ArrayBuffer(4)); view.setUint16(0, 258);
    console.log(new Uint8Array(view.buffer), new Float64Array([0.5]), Int8Array.of(200));`,
  'function source and names': `
    async function load(a, b) { if (a) return await b; throw a; }
    const double = x => x * 2;
    console.log(String(load), String(double), load.length, load, double, load.constructor.name);`,
  'dynamic programming': `
    function distance(a, b) { let row = [...Array(b.length + 1).keys()];
      for (let i = 1; i <= a.length; i++) { const next = [i];
        for (let j = 1; j <= b.length; j++) next[j] = Math.min(row[j] + 1, next[j - 1] + 1, row[j - 1] + (a[i - 1] !== b[j - 1]));
        row = next; } return row.at(-1); }
    const depth = n => n === 0 ? 0 : 1 + depth(n - 1);
    console.log(distance('kitten', 'sitting'), depth(500));`,
  'locale methods': `
    console.log((1234567.891).toLocaleString('de-DE'), ['b', 'a', 'Z', 'é'].sort((x, y) => x.localeCompare(y, 'en')), new Date(0).toLocaleDateString('en-GB', {timeZone: 'UTC', month: 'long'}), 'i'.toLocaleUpperCase('tr'));`,
};

export const ASYNC_PROGRAMS = {
  'redeclared functions in an async function': `
    'use strict';
    async function main() { console.log(twice(), twice.name, String(twice));
      function twice() { return 1; } function twice() { return 2; }
      const original = shared; if (original) { var shared = 'variable'; } function* shared() { yield shared; }
      console.log([...original()], original); }
    main(); console.log(String(main));`,
  'parameters of async functions': `
    const outer = 'outer';
    async function load({id}, [first] = [id], scale = () => first * 2, ...rest /* last */ )
    { const outer = 1; id++; console.log(id, scale(), rest, arguments.length, outer); }
    const greet = async ({name = outer} = {},) => ({name});
    const service = {factor: 2, async scale({value}, factor = this.factor) { return value * factor; }};
    async function shadow(value = outer) { var outer = 'inner'; return [value, outer]; }
    async function early(first = second, second = 1) {}
    (async () => { await load({id: 1}, undefined, undefined, 7);
      console.log(await greet(), await service.scale({value: 2}), await shadow(), await early().catch(error => error.name));
      console.log(await load().catch(error => error.name), load.length, greet.length, load, greet);
      console.log(String(load), String(greet), String(service.scale)); })();`,
  'other constructors beside a Promise alias': `
    const Alias = Promise;
    function Factory() { return Map; }
    const proxy = new Proxy({}, {getPrototypeOf() { console.log('trap'); return null; }});
    console.log(new new Factory()(), new Alias(resolve => resolve(1)));`,
  'Promise subclasses': `
    let instanceCount = 0;
    class Task extends Promise { constructor(executor) { super(executor); instanceCount++; } }
    function Imitation() {} Imitation.prototype = Object.create(Promise.prototype);
    const task = new Task((resolve, reject) => reject(1));
    (async () => { try { await task; } catch (reason) { console.log(reason); }
      await Task.reject(2).finally(() => {}).catch(console.log);
      await (async () => Task.reject(3))().catch(console.log);
      await Promise.all([Task.reject(4)]).catch(console.log);
      console.log(instanceCount, task.constructor === Task, Object.getOwnPropertyNames(task), new Imitation() instanceof Promise); })();`,
  'microtask order': `
    setTimeout(() => console.log('timer'));
    (async () => { console.log('a'); await null; console.log('c'); return Promise.resolve(); })().then(() => console.log('done'));
    Promise.resolve().then(() => console.log('d')).then(() => console.log('e')).then(() => console.log('f')).then(() => console.log('g'));
    queueMicrotask(() => console.log('q')); console.log('b');`,
  timers: `
    let count = 0;
    clearTimeout(setTimeout(() => console.log('cleared'), 1));
    setTimeout(() => console.log('unreferenced'), 60000).unref();
    const interval = setInterval(step => { console.log(count += step);
      if (count === 6) { clearInterval(interval); setImmediate(() => console.log('immediate')); } }, 2, 2);`,
  'promise combinators': `
    const fail = async reason => { throw reason; };
    (async () => {
      console.log(await Promise.all([1, Promise.resolve(2)]), await Promise.allSettled([fail('x'), 1]));
      console.log(await Promise.any([fail('y'), 3]), await Promise.race([new Promise(() => {}), 4]));
      console.log(await Promise.all([fail('a'), fail('b')]).catch(reason => reason));
    })();`,
  'handled rejections': `
    const inner = async () => { throw new Error('x'); };
    const outer = async () => inner();
    const early = Promise.reject(1);
    (async () => {
      try { await outer(); } catch (error) { console.log(error.message); }
      try { await early; } catch (reason) { console.log(reason); }
      await new Promise((resolve, reject) => reject(2)).finally(() => console.log('f')).then(null, console.log);
      const shared = inner(); await Promise.allSettled([shared, shared.then()]);
      await new Promise(resolve => resolve(inner())).catch(() => console.log('adopted'));
    })();`,
  'async generators': `
    async function* produce() { yield 1; yield* [2, 3]; await null; throw new Error('end'); }
    (async () => { try { for await (const value of produce()) console.log(value); } catch (error) { console.log(error.message); } })();`,
  'promise subclass': `
    class Logged extends Promise { constructor(executor) { console.log('new'); super(executor); } }
    Logged.resolve(1).then(console.log);
    console.log(Promise.resolve({a: 1}), new Promise(() => {}));`,
  'top-level await': {
    'a.mjs': `import {value} from './b.mjs'; console.log(value, await new Promise(resolve => setTimeout(resolve, 1, 'late')), this);`,
    'b.mjs': `export const value = await Promise.resolve(7);`,
  },
};

export const CONSOLE_PROGRAMS = {
  'format specifiers': `console.log('%s is %d, %i%% %f %j %o%c!', 'n', 4.5, 4.5, '1.5', {a: 1}, 'o', 'css', 'extra'); console.log('100%'); console.log(); console.log('a\\0b');`,
  'nested values': `
    console.log({a: {b: {c: {d: 1}}}, list: [1, , 3], text: "it's", 'a-b': null, none: undefined, get x() { return 1; }});
    console.log(Array.from({length: 120}, (_, i) => i), Object.create(null), new Date(0), /a/g, new String('s'));`,
  'collections and cycles': `
    const node = {name: 'n'}; node.self = node;
    console.log(node, new Map([['a', {b: 1}]]), new Set([1, 'x']), new WeakMap(), [[]], {});`,
  tables: `
    console.table([{a: 1, b: 'x'}, {a: 2, c: [1, 2]}, 5]); console.table({row: {名前: '日本', b: 2}}, ['名前']);
    console.table(new Map([['k', 1]])); console.table(new Set(['v'])); console.table([[1, 2], [3]]); console.table('text');`,
  'groups, counts and assertions': `
    console.group('A'); console.log('x\\ny'); console.group(); console.warn({a: 1}); console.groupEnd(); console.groupEnd();
    console.count(); console.count('k'); console.count(); console.countReset(); console.count();
    console.assert(true, 'no'); console.assert(false, 'n = %d', 1); console.assert(0); console.dir({a: {b: {c: {d: 1}}}}, {depth: 0});`,
  structuredClone: `
    const source = {date: new Date(0), map: new Map([[1, new Set([2])]]), bytes: new Uint8Array(2)}; source.self = source;
    const copy = structuredClone(source); console.log(copy, copy.map !== source.map);
    try { structuredClone(() => {}); } catch (error) { console.log(error.name); }`,
  'text encoding': `
    const bytes = new TextEncoder().encode('é😀\\ud800'); const decoder = new TextDecoder();
    console.log(bytes, decoder.decode(bytes.subarray(0, 3), {stream: true}), decoder.decode(bytes.subarray(3)));
    console.log(new TextDecoder('utf-16le').decode(Uint8Array.of(65, 0).buffer), btoa('hé'), atob('aGk='), performance.now() >= 0);`,
  URL: `
    const url = new URL('../x y?q=1#h', 'https://u@例え.jp:443/a/b/'); url.searchParams.append('r', 'a&b');
    console.log(url.href, url.searchParams, [...url.searchParams], URL.canParse('nope')); console.log(new URL('http://a.b/'));`,
};

export const MODULE_PROGRAMS = {
  'live bindings and re-exports': {
    'a.mjs': `import name, {count, increment} from './lib/index.mjs'; import * as all from './lib/counter.mjs';
      increment(); console.log(name, count, Object.keys(all), import.meta.url.endsWith('/a.mjs'));`,
    'lib/index.mjs': `export * from './counter.mjs'; export default 'lib';`,
    'lib/counter.mjs': `export let count = 0; export function increment() { count++; }`,
  },
  'import cycles': {
    'a.mjs': `import './b.mjs'; export function greet() { return 'hoisted'; } console.log('a');`,
    'b.mjs': `import {greet} from './a.mjs'; console.log(greet());`,
  },
  'require with a cache, a cycle, an index and JSON': {
    'a.js': `#!/usr/bin/env node\r\nexports.early = 1; const lib = require('./lib');\r\nconsole.log(lib, lib === require('./lib/index.js'), require('./data'), require.main === module);
      try { require('./missing'); } catch (error) { console.log(error.code); }`,
    'lib/index.js': `module.exports = {seen: require('../a').early, isMain: require.main === module};`,
    'data.json': '\uFEFF{"a": [1]}',
  },
  'CommonJS from a module': {
    'a.mjs': `import whole, {add, base} from './math.cjs'; console.log(add(1, 2), base, Object.keys(whole));`,
    'math.cjs': `module.exports = require('./base.cjs'); module.exports.add = (a, b) => a + b;`,
    'base.cjs': `exports.base = 10;`,
  },
  'dynamic import': {
    'a.cjs': `const name = 'b'; import(\`./\${name}.mjs\`).then(({default: value}) => console.log(value)).then(() => import('./none.mjs')).catch(error => console.log(error instanceof Error));`,
    'b.mjs': `export default 'loaded';`,
  },
  packages: {
    'a.js': `import scoped from '@scope/pkg/feature'; import legacy from 'legacy'; import local from '#local'; console.log(scoped, legacy, local);`,
    'package.json': '{"type": "module", "imports": {"#local": "./local.js"}}',
    'local.js': `export default 'local';`,
    'node_modules/@scope/pkg/package.json':
      '{"name": "@scope/pkg", "exports": {"./feature": {"require": "./f.cjs", "import": "./f.mjs"}}}',
    'node_modules/@scope/pkg/f.mjs': `export default 'esm';`,
    'node_modules/legacy/package.json': '{"main": "lib/main"}',
    'node_modules/legacy/lib/main.js': `module.exports = require('nested');`,
    'node_modules/legacy/node_modules/nested/index.js': `module.exports = 'nested';`,
  },
};
