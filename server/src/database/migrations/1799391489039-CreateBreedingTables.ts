import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateBreedingTables1799391489039 implements MigrationInterface {
  name = 'CreateBreedingTables1799391489039';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "clutches" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "owner_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "sire_id" uuid NOT NULL,
                "dam_id" uuid NOT NULL,
                "set_date" date NOT NULL,
                "egg_count" smallint NOT NULL,
                "fertile_count" smallint,
                "hatched_count" smallint,
                "hatch_date" date,
                "note" text,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_475762be8ed5488f71f28c5c4f4" UNIQUE ("owner_id", "client_id"),
                CONSTRAINT "clutches_hatch_date_check" CHECK (hatch_date >= set_date),
                CONSTRAINT "clutches_hatched_count_check" CHECK (
                    hatched_count BETWEEN 0 AND coalesce(fertile_count, egg_count)
                ),
                CONSTRAINT "clutches_fertile_count_check" CHECK (
                    fertile_count BETWEEN 0 AND egg_count
                ),
                CONSTRAINT "clutches_egg_count_check" CHECK (egg_count > 0),
                CONSTRAINT "PK_0ebca96e7b0c44818eb0d7653ff" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8f62ab0261886ac52336c17b07" ON "clutches" ("owner_id", "set_date", "id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."health_records_type_enum" AS ENUM(
                'newcastle',
                'infectious_bronchitis',
                'newcastle_and_bronchitis',
                'gumboro',
                'fowl_pox',
                'fowl_cholera',
                'deworming',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "health_records" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "owner_id" uuid NOT NULL,
                "chicken_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "type" "public"."health_records_type_enum" NOT NULL,
                "date" date NOT NULL,
                "note" text,
                "next_due_date" date,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_ef2d29f2c0dc08c6df8ccf3b08d" UNIQUE ("owner_id", "client_id", "chicken_id"),
                CONSTRAINT "health_records_due_date_check" CHECK (next_due_date > date),
                CONSTRAINT "PK_adbd60dda85d616da89ba3f8270" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "health_records_due_index" ON "health_records" ("owner_id", "next_due_date")
            WHERE next_due_date IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e6ac9c902f8f329dab7b6b5ded" ON "health_records" ("chicken_id", "date", "id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."ancestors_sex_enum" AS ENUM('rooster', 'hen')
        `);
    await queryRunner.query(`
            CREATE TABLE "ancestors" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "owner_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "name" text NOT NULL,
                "sex" "public"."ancestors_sex_enum" NOT NULL,
                "band_number" text,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_cb6f54b62ce99debce83e0d035f" UNIQUE ("owner_id", "client_id"),
                CONSTRAINT "PK_9b8a9591fd4b947b82153e04635" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2f4143b50eca9bd63b30b07cba" ON "ancestors" ("owner_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."parent_links_role_enum" AS ENUM('sire', 'dam')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."parent_links_status_enum" AS ENUM('pending', 'confirmed')
        `);
    await queryRunner.query(`
            CREATE TABLE "parent_links" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "child_id" uuid NOT NULL,
                "child_owner_id" uuid NOT NULL,
                "role" "public"."parent_links_role_enum" NOT NULL,
                "parent_id" uuid NOT NULL,
                "parent_owner_id" uuid NOT NULL,
                "status" "public"."parent_links_status_enum" NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_d0f7f0787d23ac3f842724bddfe" UNIQUE ("child_id", "role"),
                CONSTRAINT "parent_links_pending_check" CHECK (
                    status = 'confirmed'
                    OR parent_owner_id <> child_owner_id
                ),
                CONSTRAINT "parent_links_distinct_nodes_check" CHECK (parent_id <> child_id),
                CONSTRAINT "PK_222960eedb6ffea31a97611369b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4918bda3f082516ca5caaf8e8a" ON "parent_links" ("child_owner_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a99549d98d5cc5b2cbeee2412b" ON "parent_links" ("parent_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "parent_links_requests_index" ON "parent_links" ("parent_owner_id", "created_at", "id")
            WHERE parent_owner_id <> child_owner_id
        `);
    await queryRunner.query(`
            CREATE TABLE "chicks" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "clutch_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "band_number" text NOT NULL,
                "note" text,
                "chicken_id" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_259c48d2819a14dcf1fe9ad064c" UNIQUE ("chicken_id"),
                CONSTRAINT "UQ_8516b5e72d9e80f2b2e37ec4866" UNIQUE ("clutch_id", "band_number"),
                CONSTRAINT "PK_966acd2af24e9e930ca11bd34da" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "clutches"
            ADD CONSTRAINT "FK_55f72b107898f497187de502ebb" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "health_records"
            ADD CONSTRAINT "FK_cc7ad0d90d06311dccec9fca78e" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "health_records"
            ADD CONSTRAINT "FK_73a316cb9553bfc15be42070126" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "ancestors"
            ADD CONSTRAINT "FK_63c50e819cdbbdd867d2d7275ac" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "parent_links"
            ADD CONSTRAINT "FK_4918bda3f082516ca5caaf8e8a6" FOREIGN KEY ("child_owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "parent_links"
            ADD CONSTRAINT "FK_eed5063908a831e115f1fa6473d" FOREIGN KEY ("parent_owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chicks"
            ADD CONSTRAINT "FK_7634fbda7fd4702f6abd2bc3f49" FOREIGN KEY ("clutch_id") REFERENCES "clutches"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chicks"
            ADD CONSTRAINT "FK_259c48d2819a14dcf1fe9ad064c" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "chicks" DROP CONSTRAINT "FK_259c48d2819a14dcf1fe9ad064c"
        `);
    await queryRunner.query(`
            ALTER TABLE "chicks" DROP CONSTRAINT "FK_7634fbda7fd4702f6abd2bc3f49"
        `);
    await queryRunner.query(`
            ALTER TABLE "parent_links" DROP CONSTRAINT "FK_eed5063908a831e115f1fa6473d"
        `);
    await queryRunner.query(`
            ALTER TABLE "parent_links" DROP CONSTRAINT "FK_4918bda3f082516ca5caaf8e8a6"
        `);
    await queryRunner.query(`
            ALTER TABLE "ancestors" DROP CONSTRAINT "FK_63c50e819cdbbdd867d2d7275ac"
        `);
    await queryRunner.query(`
            ALTER TABLE "health_records" DROP CONSTRAINT "FK_73a316cb9553bfc15be42070126"
        `);
    await queryRunner.query(`
            ALTER TABLE "health_records" DROP CONSTRAINT "FK_cc7ad0d90d06311dccec9fca78e"
        `);
    await queryRunner.query(`
            ALTER TABLE "clutches" DROP CONSTRAINT "FK_55f72b107898f497187de502ebb"
        `);
    await queryRunner.query(`
            DROP TABLE "chicks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."parent_links_requests_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a99549d98d5cc5b2cbeee2412b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4918bda3f082516ca5caaf8e8a"
        `);
    await queryRunner.query(`
            DROP TABLE "parent_links"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."parent_links_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."parent_links_role_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2f4143b50eca9bd63b30b07cba"
        `);
    await queryRunner.query(`
            DROP TABLE "ancestors"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."ancestors_sex_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e6ac9c902f8f329dab7b6b5ded"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."health_records_due_index"
        `);
    await queryRunner.query(`
            DROP TABLE "health_records"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."health_records_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8f62ab0261886ac52336c17b07"
        `);
    await queryRunner.query(`
            DROP TABLE "clutches"
        `);
  }
}
