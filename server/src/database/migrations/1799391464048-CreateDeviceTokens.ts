import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDeviceTokens1799391464048 implements MigrationInterface {
  name = 'CreateDeviceTokens1799391464048';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."device_tokens_platform_enum" AS ENUM('ios', 'android')
        `);
    await queryRunner.query(`
            CREATE TABLE "device_tokens" (
                "token" text NOT NULL,
                "session_id" uuid NOT NULL,
                "platform" "public"."device_tokens_platform_enum" NOT NULL,
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_bdd841789147ae9bf2f8d6869a5" UNIQUE ("session_id"),
                CONSTRAINT "PK_977e24c520c49436d08e5eeea8a" PRIMARY KEY ("token")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "device_tokens"
            ADD CONSTRAINT "FK_bdd841789147ae9bf2f8d6869a5" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "device_tokens" DROP CONSTRAINT "FK_bdd841789147ae9bf2f8d6869a5"
        `);
    await queryRunner.query(`
            DROP TABLE "device_tokens"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."device_tokens_platform_enum"
        `);
  }
}
