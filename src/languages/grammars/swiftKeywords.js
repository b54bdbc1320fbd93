const toWordSet = words => new Set(words.trim().split(/\s+/));

export const RESERVED_KEYWORDS = toWordSet(`
  as associatedtype async await break case catch class continue default defer
  deinit do else enum extension fallthrough fileprivate for func guard if import
  in init inout internal is let operator precedencegroup private protocol public
  repeat rethrows return static struct subscript switch throw throws try
  typealias var where while`);

/** Keywords only before another word, as in `some View`; elsewhere they are names. */
export const MODIFIER_KEYWORDS = toWordSet(`
  actor any borrowing consume consuming convenience distributed dynamic each
  final indirect infix isolated lazy macro mutating nonisolated nonmutating open
  optional override package postfix prefix required sending some unowned weak`);

export const ACCESSOR_KEYWORDS = toWordSet('get set willSet didSet');

export const MEMBER_KEYWORDS = toWordSet('init self Type Protocol');

export const CONSTANTS = toWordSet('true false nil self super');
