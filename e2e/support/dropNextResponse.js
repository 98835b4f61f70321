/** Lets the server handle the next matching request, and then aborts its connection. */
export function dropNextResponse(page, method, urlPattern) {
  let isDropped = false;
  return page.route(urlPattern, async (route) => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort('connectionaborted');
  });
}
