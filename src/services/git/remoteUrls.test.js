import {parseRemoteUrl} from './remoteUrls';

function getError(text) {
  try {
    return parseRemoteUrl(text);
  } catch (error) {
    return error;
  }
}

test.each([
  [' HTTPS://Example.com:443/a/b.git/ ', 'https://example.com/a/b.git', 'b'],
  [
    'https://example.com:8443/a/b?tab=readme#top',
    'https://example.com:8443/a/b',
    'b',
  ],
  [
    'https://user:p%40ss@example.com/My%20App',
    'https://example.com/My%20App',
    'My App',
  ],
])('%j has the URL %s and the name %s', (text, url, name) => {
  expect(parseRemoteUrl(text)).toMatchObject({url, name});
});

test.each([
  'git@example.com:a/b.git',
  'ssh://git@example.com:22/a/b.git',
  'git://example.com/a/b.git',
])('%s is refused with its HTTPS form', text => {
  expect(getError(text)).toMatchObject({
    code: 'GIT_SSH_URL',
    details: {httpsUrl: 'https://example.com/a/b.git'},
  });
});

test.each([
  '',
  'word',
  'file:///a',
  'https://',
  'https://a.com\\@b.com/c',
  'https://a.com/b\n[core]',
  'https://a.com/%',
])('%j is invalid', text => {
  expect(getError(text).code).toBe('GIT_INVALID_URL');
});
