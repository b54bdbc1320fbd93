import {LanguageSupport, StreamLanguage} from '@codemirror/language';

const createStreamSupport = mode =>
  new LanguageSupport(StreamLanguage.define(mode));

async function loadJavaScript(dialect) {
  const {createJavaScriptSupport} = await import('./javascript');
  return createJavaScriptSupport(dialect);
}

async function loadRuleMode(modeName) {
  const {RULE_MODES} = await import('./ruleModes');
  return createStreamSupport(RULE_MODES[modeName]);
}

// The grammars that @codemirror/language-data lacks, or that are adjusted here.
const GRAMMAR_LOADERS = {
  // React projects keep JSX in .js files.
  javascript: () => loadJavaScript({jsx: true}),
  jsx: () => loadJavaScript({jsx: true}),
  typescript: () => loadJavaScript({typescript: true}),
  tsx: () => loadJavaScript({jsx: true, typescript: true}),
  css: async () => (await import('./css')).createCssSupport(),
  html: async () => (await import('./html')).createHtmlSupport(),
  python: async () => (await import('./python')).createPythonSupport(),
  yaml: async () => (await import('./yaml')).createYamlSupport(),
  markdown: async descriptionsById =>
    (await import('./markdown')).createMarkdownSupport(descriptionsById),
  shell: async () => createStreamSupport((await import('./shell')).shellMode),
  swift: async () => createStreamSupport((await import('./swift')).swiftMode),
  svelte: async () => (await import('@replit/codemirror-lang-svelte')).svelte(),
  elixir: async () => (await import('codemirror-lang-elixir')).elixir(),
  zig: async () => (await import('codemirror-lang-zig')).zig(),
  jsonc: () => loadRuleMode('relaxedJson'),
  json5: () => loadRuleMode('relaxedJson'),
  jsonl: () => loadRuleMode('relaxedJson'),
  dotenv: () => loadRuleMode('dotenv'),
  ignore: () => loadRuleMode('ignore'),
  makefile: () => loadRuleMode('makefile'),
  graphql: () => loadRuleMode('graphql'),
  hcl: () => loadRuleMode('hcl'),
};

/** Resolves with a LanguageSupport. `descriptionsById` supplies the languages of Markdown fences. */
export async function loadGrammar(language, descriptionsById) {
  if (language.id in GRAMMAR_LOADERS) {
    return GRAMMAR_LOADERS[language.id](descriptionsById);
  }
  const grammarName = language.grammarName ?? language.name;
  const {languages} = await import('@codemirror/language-data');
  return languages.find(({name}) => name === grammarName).load();
}
