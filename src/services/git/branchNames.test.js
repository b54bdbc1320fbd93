import {getBranchNameError} from './branchNames';

test.each([
  '',
  'a b',
  'a..b',
  '-a',
  'a/',
  '/a',
  'a//b',
  '.a',
  'a.',
  'a.lock',
  'a@{b',
  'a~',
  'a\\b',
  'HEAD',
  '@',
  '../HEAD',
])('the branch name "%s" is invalid', name => {
  expect(getBranchNameError(name).code).toBe('GIT_BRANCH_NAME_INVALID');
});

test.each(['fix/one', 'FIX/one', 'fix', 'fix/one/more'])(
  'the branch name "%s" collides with fix/one',
  name => {
    expect(getBranchNameError(name, ['fix/one']).code).toBe(
      'GIT_BRANCH_EXISTS',
    );
  },
);
