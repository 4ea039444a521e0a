import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * The matching rules for typed text. Apply the function to the stored text and to the query.
 * It removes spaces and zero-width characters, lower-cases, converts Thai digits, and unifies the sequences
 * that look alike: two SARA E become SARA AE, and NIKHAHIT + SARA AA becomes SARA AM, after the tone mark.
 */
export class CreateNormalizeSearchText1799391350000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(String.raw`
      CREATE FUNCTION normalize_search_text(content text) RETURNS text
      LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
      BEGIN
        content := regexp_replace(content, '[\s\u00a0\u00ad\u2000-\u200f\u202f\u2060\u3000\ufe0f\ufeff]', '', 'g');
        content := translate(lower(content), '๐๑๒๓๔๕๖๗๘๙', '0123456789');
        content := replace(content, U&'\0e40\0e40', U&'\0e41');
        content := regexp_replace(content, '\u0e4d([\u0e48-\u0e4b]?)\u0e32', U&'\\1\0e33', 'g');
        RETURN regexp_replace(content, '\u0e33([\u0e48-\u0e4b])', U&'\\1\0e33', 'g');
      END $$`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP FUNCTION normalize_search_text');
  }
}
