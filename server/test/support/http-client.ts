import supertest from 'supertest';

export function createHttpClient(url, accessToken?) {
  const sendRequest = (method, path, body?) => {
    const request = supertest(url)[method](path);
    if (accessToken) request.auth(accessToken, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return {
    get: (path, query = {}) => sendRequest('get', path).query(query),
    post: (path, body?) => sendRequest('post', path, body),
    put: (path, body?) => sendRequest('put', path, body),
    patch: (path, body?) => sendRequest('patch', path, body),
    delete: (path) => sendRequest('delete', path),
  };
}

export function getItemIds(response) {
  return response.body.items.map((item) => item.id);
}

/** Follows `nextCursor` to the end, and returns the body of each page. */
export async function fetchAllPages(user, path, query = {}) {
  const pages = [];
  let cursor;
  do {
    const { body } = await user.get(path, { ...query, cursor }).expect(200);
    pages.push(body);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

export async function fetchItemsByPage(user, path) {
  return (await fetchAllPages(user, path)).map((page) => page.items);
}
