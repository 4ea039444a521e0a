import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSearchAndShareTables1799391581867 implements MigrationInterface {
  name = 'CreateSearchAndShareTables1799391581867';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "breed_counts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "breed" text NOT NULL,
                "chicken_count" integer NOT NULL,
                CONSTRAINT "PK_fe3840859a45e454f8430c88b77" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "user_search_documents" (
                "user_id" uuid NOT NULL,
                "suffixes" tsvector NOT NULL,
                "province" text NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_95503adf1914226bf0bb7052669" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d756cb99424681ff8b9acfde6f" ON "user_search_documents" ("province")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_34dffdc6c3dbbcc912643aa03d" ON "user_search_documents" ("created_at", "user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "chicken_search_documents" (
                "chicken_id" uuid NOT NULL,
                "suffixes" tsvector NOT NULL,
                "breed" text NOT NULL,
                "province" text NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_2396b55ba693b763ef2840b30c1" PRIMARY KEY ("chicken_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_efc9600f4806a1c0b496bccaea" ON "chicken_search_documents" ("breed")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d1e5c0ebd269c772b5d0984b8d" ON "chicken_search_documents" ("province")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a869d20efdd46daebd35235437" ON "chicken_search_documents" ("created_at", "chicken_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "share_links" (
                "chicken_id" uuid NOT NULL,
                "token" text NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_9bc1c27d683c427cda047f23205" UNIQUE ("token"),
                CONSTRAINT "PK_e9fe90e7a6a2b1440cc8442965c" PRIMARY KEY ("chicken_id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "user_search_documents"
            ADD CONSTRAINT "FK_95503adf1914226bf0bb7052669" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chicken_search_documents"
            ADD CONSTRAINT "FK_2396b55ba693b763ef2840b30c1" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "share_links"
            ADD CONSTRAINT "FK_e9fe90e7a6a2b1440cc8442965c" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "share_links" DROP CONSTRAINT "FK_e9fe90e7a6a2b1440cc8442965c"
        `);
    await queryRunner.query(`
            ALTER TABLE "chicken_search_documents" DROP CONSTRAINT "FK_2396b55ba693b763ef2840b30c1"
        `);
    await queryRunner.query(`
            ALTER TABLE "user_search_documents" DROP CONSTRAINT "FK_95503adf1914226bf0bb7052669"
        `);
    await queryRunner.query(`
            DROP TABLE "share_links"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a869d20efdd46daebd35235437"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d1e5c0ebd269c772b5d0984b8d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_efc9600f4806a1c0b496bccaea"
        `);
    await queryRunner.query(`
            DROP TABLE "chicken_search_documents"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_34dffdc6c3dbbcc912643aa03d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d756cb99424681ff8b9acfde6f"
        `);
    await queryRunner.query(`
            DROP TABLE "user_search_documents"
        `);
    await queryRunner.query(`
            DROP TABLE "breed_counts"
        `);
  }
}
