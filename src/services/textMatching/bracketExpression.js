/**
 * Reads the POSIX bracket expression whose "[" is at `startIndex`, and returns
 * `{source, endIndex}` with its RE2 form, or null if it is not closed. In a
 * glob, "!" also negates and a backslash escapes the next character.
 */
export function readBracketExpression(pattern, startIndex, {isGlob} = {}) {
  let index = startIndex + 1;
  const isNegated =
    pattern[index] === '^' || (isGlob && pattern[index] === '!');
  if (isNegated) {
    index++;
  }

  let members = '';
  while (index < pattern.length) {
    if (pattern[index] === ']' && members !== '') {
      return {
        source: `[${isNegated ? '^' : ''}${members}]`,
        endIndex: index + 1,
      };
    }
    const className = /^\[:[a-z]+:\]/.exec(pattern.slice(index, index + 12));
    if (className) {
      members += className[0];
      index += className[0].length;
    } else if (isGlob && pattern[index] === '\\') {
      members += pattern.charAt(index + 1).replace(/[\\[\]^-]/, '\\$&');
      index += 2;
    } else {
      members += pattern[index].replace(/[\\[\]^]/, '\\$&');
      index++;
    }
  }
  return null;
}
