import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The tables of rate-limiter-flexible and of the Socket.IO adapter, which have no entity. */
export class CreateLibraryTables1799391340000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // UNLOGGED saves a WAL flush for each swipe and message. A database crash resets the counters.
    await queryRunner.query(`
      CREATE UNLOGGED TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      )`);
    await queryRunner.query(`
      CREATE TABLE socket_io_attachments (
        id bigserial UNIQUE,
        created_at timestamptz DEFAULT now(),
        payload bytea
      )`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE socket_io_attachments, rate_limits');
  }
}
