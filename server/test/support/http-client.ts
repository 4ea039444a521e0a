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
