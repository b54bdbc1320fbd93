/** Calls a method of one of the preview server's hosts. */
export async function callHost(hostName, methodName, args) {
  const response = await fetch(`/hosts/${hostName}/${methodName}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(args),
  });
  const {result, error} = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), {code: error.code});
  }
  return result;
}

/** A `fetch` without CORS, as on a device: the preview server sends the request. */
export async function fetchThroughRelay(url, {method, headers, body, signal}) {
  const response = await fetch('/relay', {
    method: 'POST',
    headers: {
      'x-relay-request': encodeURIComponent(
        JSON.stringify({url, method, headers}),
      ),
    },
    body,
    signal,
  });
  if (!response.ok) {
    throw new TypeError(await response.text());
  }
  const relayed = JSON.parse(
    decodeURIComponent(response.headers.get('x-relay-response')),
  );
  return {
    ...relayed,
    headers: new Headers(relayed.headers),
    body: response.body,
  };
}
