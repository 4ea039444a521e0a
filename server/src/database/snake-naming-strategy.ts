import { snakeCase } from 'es-toolkit';
import { DefaultNamingStrategy } from 'typeorm';

/** Maps camelCase properties to snake_case columns, which need no quotes in `psql`. */
export class SnakeNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined): string {
    return customName ?? snakeCase(propertyName);
  }

  override joinColumnName(relationName: string, referencedColumnName: string): string {
    return snakeCase(`${relationName}_${referencedColumnName}`);
  }
}
