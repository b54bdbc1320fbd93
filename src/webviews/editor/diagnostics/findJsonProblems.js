import {printParseErrorCode, visit} from 'jsonc-parser';
import problemStrings from 'localization/en/problems';

export function findJsonProblems(text, {allowsComments}) {
  const problems = [];
  const onError = (errorCode, offset, length) =>
    problems.push({
      from: offset,
      to: offset + length,
      message: problemStrings.json[printParseErrorCode(errorCode)],
    });
  visit(
    text,
    {onError},
    {
      disallowComments: !allowsComments,
      allowTrailingComma: allowsComments,
      allowEmptyContent: true,
    },
  );
  return problems;
}
