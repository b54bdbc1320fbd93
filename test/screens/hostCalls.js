/**
 * Routes the calls of `methodPath`, such as "fileSystem/readDir", whose JSON arguments
 * match `argumentPattern`. Resolves with a function that removes the route.
 */
async function routeHostCalls(app, methodPath, argumentPattern, handleRoute) {
  const url = `**/hosts/${methodPath}`;
  const handleRequest = (route, request) =>
    argumentPattern.test(request.postData())
      ? handleRoute(route)
      : route.fallback();
  await app.page.route(url, handleRequest);
  return () => app.page.unroute(url, handleRequest);
}

/** Makes the matching host calls reject. Resolves with a function that restores them. */
export function failHostCalls(app, methodPath, argumentPattern = /^/) {
  return routeHostCalls(app, methodPath, argumentPattern, route =>
    route.fulfill({json: {error: {code: 'EIO', message: 'I/O error'}}}),
  );
}

/** Keeps the matching host calls pending. Resolves with a function that resumes them. */
export async function suspendHostCalls(app, methodPath, argumentPattern = /^/) {
  let resumeCalls;
  const resumption = new Promise(resolve => {
    resumeCalls = resolve;
  });
  await routeHostCalls(app, methodPath, argumentPattern, async route => {
    await resumption;
    await route.fallback();
  });
  return resumeCalls;
}
