import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddListIndexes1799394850967 implements MigrationInterface {
  name = 'AddListIndexes1799394850967';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."swipes_likes_received_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_efc9600f4806a1c0b496bccaea"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d1e5c0ebd269c772b5d0984b8d"
        `);
    await queryRunner.query(`
            CREATE INDEX "chickens_discover_province_breed_index" ON "chickens" ("province", "breed", "created_at", "id")
            WHERE status = 'active'
                AND flock_status = 'in_flock'
        `);
    await queryRunner.query(`
            CREATE INDEX "viewings_accepted_index" ON "viewings" ("starts_at")
            WHERE status = 'accepted'
        `);
    await queryRunner.query(`
            CREATE INDEX "swipes_likes_received_index" ON "swipes" (
                "chicken_owner_id",
                "user_id",
                "created_at",
                "chicken_id"
            )
            WHERE action = 'like'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6d87b61eba7ff86cc18f14cc0a" ON "chicken_search_documents" ("province", "created_at", "chicken_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7e352e45c10a09aa4ce669d64d" ON "chicken_search_documents" ("breed", "created_at", "chicken_id")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7e352e45c10a09aa4ce669d64d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6d87b61eba7ff86cc18f14cc0a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."swipes_likes_received_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."viewings_accepted_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."chickens_discover_province_breed_index"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d1e5c0ebd269c772b5d0984b8d" ON "chicken_search_documents" USING btree ("province")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_efc9600f4806a1c0b496bccaea" ON "chicken_search_documents" USING btree ("breed")
        `);
    await queryRunner.query(`
            CREATE INDEX "swipes_likes_received_index" ON "swipes" USING btree ("chicken_owner_id", "user_id", "created_at")
            WHERE (action = 'like'::swipes_action_enum)
        `);
  }
}
