import openApi from '../../server/openapi.json';

/** Returns the emptiest value that `schema` allows, such as a page without items. */
function buildEmptyValue(schema) {
  if (schema.$ref) return buildEmptyValue(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  const alternatives = schema.anyOf ?? schema.oneOf ?? [schema];
  if (alternatives.flatMap(({ type }) => type).includes('null')) return null;
  if (schema.type === 'object') {
    return Object.fromEntries(
      (schema.required ?? []).map((name) => [name, buildEmptyValue(schema.properties[name])]),
    );
  }
  return schema.enum?.[0] ?? { array: [], integer: 0, number: 0, boolean: false, string: '' }[schema.type];
}

export const API_OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId, responses }]) => {
    const [status, response] = Object.entries(responses)[0];
    const schema = response.content?.['application/json']?.schema;
    return {
      operationId,
      method,
      expressPath: path.replace(/{(\w+)}/g, ':$1'),
      status: Number(status),
      buildEmptyResponse: () => schema && buildEmptyValue(schema),
    };
  }),
);
