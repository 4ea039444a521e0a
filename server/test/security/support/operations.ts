import { readFileSync } from 'node:fs';

const openApi = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));
const { schemas } = openApi.components;

/** Resolves references, and flattens a union to its members. */
export function listSchemaVariants(schema) {
  if (schema.$ref) return listSchemaVariants(schemas[schema.$ref.split('/').at(-1)]);
  return (schema.oneOf ?? schema.anyOf)?.flatMap(listSchemaVariants) ?? [schema];
}

function listBodyFields(bodySchema = {}) {
  const properties = Object.assign(
    {},
    ...listSchemaVariants(bodySchema).map((variant) => variant.properties),
  );
  return Object.entries(properties).map(([name, schema]) => ({ location: 'body', name, schema }));
}

function listRouteFields({ parameters = [], requestBody }) {
  const queryFields = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => ({ location: 'query', name, schema }));
  const bodyFields = listBodyFields(requestBody?.content['application/json']?.schema);
  return [...queryFields, ...bodyFields];
}

/** The query and body fields in openapi.json, by names such as `GET /chickens/{id}` and `EVENT chat:join`. */
export const FIELDS_BY_OPERATION = Object.fromEntries([
  ...Object.entries(openApi.paths).flatMap(([path, routes]) =>
    Object.entries(routes).map(([method, route]) => [
      `${method.toUpperCase()} ${path}`,
      listRouteFields(route),
    ]),
  ),
  ...Object.entries(schemas.ClientEvents.properties).map(([event, schema]) => [
    `EVENT ${event}`,
    listBodyFields(schema),
  ]),
]);

/** Returns the names of the routes that Express serves, which include those that openapi.json leaves out. */
export function listServedRoutes(app) {
  const routes = app.nest
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap((layer) => layer.route ?? []);
  return routes.flatMap(({ methods, path }) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`),
  );
}
