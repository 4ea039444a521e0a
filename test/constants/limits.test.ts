import { LIMITS } from '@/constants/limits';
import openApi from '../../server/openapi.json';

it("equals the server's limits", () => {
  const serverLimits = Object.entries(openApi.components.schemas.Limits.properties).map(([name, schema]) => [
    name,
    schema.const,
  ]);

  expect(LIMITS).toEqual(Object.fromEntries(serverLimits));
});
