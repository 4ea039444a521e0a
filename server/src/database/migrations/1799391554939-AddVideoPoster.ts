import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddVideoPoster1799391554939 implements MigrationInterface {
  name = 'AddVideoPoster1799391554939';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "media"
            ADD "poster_media_id" uuid
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_30a933149a9b74208edf53ac18" ON "media" ("poster_media_id")
            WHERE poster_media_id IS NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "media"
            ADD CONSTRAINT "FK_c1fb3536e4bcd94564bb0fa58c9" FOREIGN KEY ("poster_media_id") REFERENCES "media"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "media" DROP CONSTRAINT "FK_c1fb3536e4bcd94564bb0fa58c9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_30a933149a9b74208edf53ac18"
        `);
    await queryRunner.query(`
            ALTER TABLE "media" DROP COLUMN "poster_media_id"
        `);
  }
}
