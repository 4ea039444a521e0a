import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSafetyTables1799391502225 implements MigrationInterface {
  name = 'CreateSafetyTables1799391502225';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "account_deletions" (
                "account_id" uuid NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_2f307a923910520b56d6c5ea4db" PRIMARY KEY ("account_id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."reports_reason_enum" AS ENUM(
                'spam',
                'inappropriate',
                'animal_welfare',
                'fraud',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."reports_status_enum" AS ENUM('open', 'actioned', 'dismissed')
        `);
    await queryRunner.query(`
            CREATE TABLE "reports" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "reporter_id" uuid,
                "user_id" uuid NOT NULL,
                "chicken_id" uuid,
                "reason" "public"."reports_reason_enum" NOT NULL,
                "note" text,
                "status" "public"."reports_status_enum" NOT NULL DEFAULT 'open',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "reports_not_self_check" CHECK (reporter_id <> user_id),
                CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9459b9bf907a3807ef7143d2ea" ON "reports" ("reporter_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ca7a21eb95ca4625bd5eaef7e0" ON "reports" ("user_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "reports_open_user_index" ON "reports" ("user_id", "reporter_id")
            WHERE status = 'open'
                AND chicken_id IS NULL
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "reports_open_chicken_index" ON "reports" ("chicken_id", "reporter_id")
            WHERE status = 'open'
        `);
    await queryRunner.query(`
            CREATE TABLE "retained_identifiers" (
                "identifier_hash" text NOT NULL,
                "account_id" uuid NOT NULL,
                "is_suspended" boolean NOT NULL,
                "successor_account_id" uuid,
                CONSTRAINT "PK_81881f06e19d6f30675c25150c9" PRIMARY KEY ("identifier_hash", "account_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7feb0d72c5515efa66307e0535" ON "retained_identifiers" ("account_id")
        `);
    await queryRunner.query(`
            ALTER TABLE "account_deletions"
            ADD CONSTRAINT "FK_2f307a923910520b56d6c5ea4db" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_ca7a21eb95ca4625bd5eaef7e0c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_96054070780c4c7736d78c4fcbe" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "retained_identifiers"
            ADD CONSTRAINT "FK_7feb0d72c5515efa66307e0535f" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "retained_identifiers"
            ADD CONSTRAINT "FK_6a6a77438ee2b5617249b85f7c7" FOREIGN KEY ("successor_account_id") REFERENCES "accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "retained_identifiers" DROP CONSTRAINT "FK_6a6a77438ee2b5617249b85f7c7"
        `);
    await queryRunner.query(`
            ALTER TABLE "retained_identifiers" DROP CONSTRAINT "FK_7feb0d72c5515efa66307e0535f"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_96054070780c4c7736d78c4fcbe"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_ca7a21eb95ca4625bd5eaef7e0c"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_deletions" DROP CONSTRAINT "FK_2f307a923910520b56d6c5ea4db"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7feb0d72c5515efa66307e0535"
        `);
    await queryRunner.query(`
            DROP TABLE "retained_identifiers"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."reports_open_chicken_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."reports_open_user_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ca7a21eb95ca4625bd5eaef7e0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9459b9bf907a3807ef7143d2ea"
        `);
    await queryRunner.query(`
            DROP TABLE "reports"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."reports_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."reports_reason_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "account_deletions"
        `);
  }
}
