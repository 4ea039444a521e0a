import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCoreTables1799391333502 implements MigrationInterface {
  name = 'CreateCoreTables1799391333502';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "accounts" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "phone" text,
                "email" text,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_41704a57004fc60242d7996bd85" UNIQUE ("phone"),
                CONSTRAINT "UQ_ee66de6cdc53993296d1ceb8aa0" UNIQUE ("email"),
                CONSTRAINT "PK_5a7a02c20412299d198e097a8fe" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "account_id" uuid NOT NULL,
                "refresh_token_hash" text NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_d6185b2849a1e4d0c067a57ca89" UNIQUE ("refresh_token_hash"),
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_da0cf19646ff5c6e3c0284468e" ON "sessions" ("account_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "verification_codes" (
                "identifier_hash" text NOT NULL,
                "code_hash" text NOT NULL,
                "attempt_count" integer NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_791b5c39c2d9f082d700f88ea18" PRIMARY KEY ("identifier_hash")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."users_language_enum" AS ENUM('th', 'en')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."users_status_enum" AS ENUM('active', 'deletion_requested', 'hidden')
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL,
                "display_name" text NOT NULL,
                "province" text NOT NULL,
                "avatar_media_id" uuid,
                "bio" text,
                "language" "public"."users_language_enum" NOT NULL DEFAULT 'th',
                "notify_matches" boolean NOT NULL DEFAULT true,
                "notify_messages" boolean NOT NULL DEFAULT true,
                "notify_viewings" boolean NOT NULL DEFAULT true,
                "notify_records" boolean NOT NULL DEFAULT true,
                "status" "public"."users_status_enum" NOT NULL DEFAULT 'active',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_bb4e44bea059fbe471d9f98cb9" ON "users" ("avatar_media_id")
            WHERE avatar_media_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "blocks" (
                "blocker_id" uuid NOT NULL,
                "blocked_id" uuid NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "blocks_not_self_check" CHECK (blocker_id <> blocked_id),
                CONSTRAINT "PK_806f6a5d38d031cdd868fd5e37e" PRIMARY KEY ("blocker_id", "blocked_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_806f6a5d38d031cdd868fd5e37" ON "blocks" ("blocked_id", "blocker_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."chickens_sex_enum" AS ENUM('rooster', 'hen', 'unknown')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."chickens_flock_status_enum" AS ENUM('in_flock', 'sold', 'deceased')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."chickens_status_enum" AS ENUM('draft', 'active', 'hidden', 'deleted')
        `);
    await queryRunner.query(`
            CREATE TABLE "chickens" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "owner_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "name" text NOT NULL,
                "breed" text NOT NULL,
                "breed_other" text,
                "sex" "public"."chickens_sex_enum" NOT NULL,
                "color" text NOT NULL,
                "hatch_date" date NOT NULL,
                "weight_kg" numeric(4, 2) NOT NULL,
                "description" text,
                "province" text NOT NULL,
                "band_number" text,
                "bloodline" text,
                "is_open_for_breeding" boolean NOT NULL DEFAULT false,
                "flock_status" "public"."chickens_flock_status_enum" NOT NULL DEFAULT 'in_flock',
                "status" "public"."chickens_status_enum" NOT NULL DEFAULT 'active',
                "is_published" boolean NOT NULL DEFAULT true,
                "is_auto_hidden" boolean NOT NULL DEFAULT false,
                "like_count" integer NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_dc5279e56ca57c18dfd61a8e393" UNIQUE ("owner_id", "client_id"),
                CONSTRAINT "chickens_active_is_published_check" CHECK (
                    status <> 'active'
                    OR is_published
                ),
                CONSTRAINT "chickens_like_count_check" CHECK (like_count >= 0),
                CONSTRAINT "chickens_weight_check" CHECK (
                    weight_kg BETWEEN 0.1 AND 10
                ),
                CONSTRAINT "PK_eaa0cf85db4e90b4dd19a23ae54" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "chickens_discover_breed_index" ON "chickens" ("breed", "created_at", "id")
            WHERE status = 'active'
                AND flock_status = 'in_flock'
        `);
    await queryRunner.query(`
            CREATE INDEX "chickens_discover_province_index" ON "chickens" ("province", "created_at", "id")
            WHERE status = 'active'
                AND flock_status = 'in_flock'
        `);
    await queryRunner.query(`
            CREATE INDEX "chickens_discover_index" ON "chickens" ("created_at", "id")
            WHERE status = 'active'
                AND flock_status = 'in_flock'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3373faafd5226a92450ffbe9c6" ON "chickens" ("owner_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "favorites" (
                "user_id" uuid NOT NULL,
                "chicken_id" uuid NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_16673b4c1a2dfb0f5687a4c88b8" PRIMARY KEY ("user_id", "chicken_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6a2842a93cdc28fdc4a4e56486" ON "favorites" ("chicken_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ccab1ecb7c244405ad612b8e27" ON "favorites" ("user_id", "created_at", "chicken_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."matches_status_enum" AS ENUM('active', 'unmatched')
        `);
    await queryRunner.query(`
            CREATE TABLE "matches" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_a_id" uuid NOT NULL,
                "user_b_id" uuid NOT NULL,
                "chicken_a_id" uuid NOT NULL,
                "chicken_b_id" uuid NOT NULL,
                "swipe_client_id" uuid NOT NULL,
                "status" "public"."matches_status_enum" NOT NULL DEFAULT 'active',
                "last_sequence" integer NOT NULL DEFAULT '0',
                "delivered_sequence_a" integer NOT NULL DEFAULT '0',
                "delivered_sequence_b" integer NOT NULL DEFAULT '0',
                "read_sequence_a" integer NOT NULL DEFAULT '0',
                "read_sequence_b" integer NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "last_message_at" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_c4e1d80573e77273ba24c83d6de" UNIQUE ("user_a_id", "user_b_id"),
                CONSTRAINT "matches_user_order_check" CHECK (user_a_id < user_b_id),
                CONSTRAINT "PK_8a22c7b2e0828988d51256117f4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_aafb9a58987255601ad58e5a18" ON "matches" ("user_b_id")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."media_kind_enum" AS ENUM('photo', 'video')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."media_purpose_enum" AS ENUM('chicken', 'avatar', 'message')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."media_upload_state_enum" AS ENUM('pending', 'uploaded', 'failed')
        `);
    await queryRunner.query(`
            CREATE TABLE "media" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "uploader_id" uuid NOT NULL,
                "kind" "public"."media_kind_enum" NOT NULL,
                "purpose" "public"."media_purpose_enum" NOT NULL,
                "upload_state" "public"."media_upload_state_enum" NOT NULL DEFAULT 'pending',
                "is_attached" boolean NOT NULL DEFAULT false,
                "chicken_id" uuid,
                "position" smallint NOT NULL DEFAULT '0',
                "width" integer NOT NULL DEFAULT '0',
                "height" integer NOT NULL DEFAULT '0',
                "thumbhash" text NOT NULL DEFAULT '',
                "duration_sec" smallint,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_f4e0fcac36e050de337b670d8bd" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8bd1ad5f79df58cfd7ad9c42fb" ON "media" ("uploader_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "media_unattached_index" ON "media" ("created_at")
            WHERE NOT is_attached
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1c3c5df4556dd13b5c662c99bd" ON "media" ("chicken_id", "position")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."viewings_status_enum" AS ENUM(
                'proposed',
                'accepted',
                'declined',
                'superseded',
                'cancelled'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "viewings" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "match_id" uuid NOT NULL,
                "proposer_id" uuid NOT NULL,
                "starts_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "place_name" text NOT NULL,
                "lat" double precision,
                "lng" double precision,
                "map_url" text,
                "note" text,
                "status" "public"."viewings_status_enum" NOT NULL DEFAULT 'proposed',
                "supersedes_id" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_aab37a33584051f7346200490b7" UNIQUE ("supersedes_id"),
                CONSTRAINT "viewings_coordinates_check" CHECK ((lat IS NULL) = (lng IS NULL)),
                CONSTRAINT "PK_d14eda3049c16b1dca12f63a63e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e63aab9aabbfb3ef489181e4f3" ON "viewings" ("proposer_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_46e4d22715083e2a127c5e2d98" ON "viewings" ("match_id", "starts_at")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."messages_kind_enum" AS ENUM('text', 'image', 'viewing')
        `);
    await queryRunner.query(`
            CREATE TABLE "messages" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "match_id" uuid NOT NULL,
                "sequence" integer NOT NULL,
                "sender_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "kind" "public"."messages_kind_enum" NOT NULL,
                "body" text,
                "media_id" uuid,
                "viewing_id" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_086a2b3480b92c5a4b5014f37fc" UNIQUE ("sender_id", "client_id"),
                CONSTRAINT "UQ_d2a07774896094f2279c75fca55" UNIQUE ("match_id", "sequence"),
                CONSTRAINT "messages_content_check" CHECK (
                    (kind = 'text') = (body IS NOT NULL)
                    AND (kind = 'image') = (media_id IS NOT NULL)
                    AND (kind = 'viewing') = (viewing_id IS NOT NULL)
                ),
                CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1778c05eece185b0ba1466ae1c" ON "messages" ("media_id")
            WHERE media_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b3ef8cde392852222c720a2715" ON "messages" ("viewing_id")
            WHERE viewing_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."swipes_action_enum" AS ENUM('like', 'pass')
        `);
    await queryRunner.query(`
            CREATE TABLE "swipes" (
                "user_id" uuid NOT NULL,
                "chicken_id" uuid NOT NULL,
                "chicken_owner_id" uuid NOT NULL,
                "action" "public"."swipes_action_enum" NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_c0dcce0ca25d3cba196d69e15a6" PRIMARY KEY ("user_id", "chicken_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_872245db0b82121c5985e9c6f9" ON "swipes" ("chicken_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "swipes_likes_received_index" ON "swipes" ("chicken_owner_id", "user_id", "created_at")
            WHERE action = 'like'
        `);
    await queryRunner.query(`
            CREATE INDEX "swipes_likes_sent_index" ON "swipes" ("user_id", "created_at", "chicken_id")
            WHERE action = 'like'
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_da0cf19646ff5c6e3c0284468e5" FOREIGN KEY ("account_id") REFERENCES "accounts"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_a3ffb1c0c8416b9fc6f907b7433" FOREIGN KEY ("id") REFERENCES "accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_d9c628b3f5b6ae73eb41c2045eb" FOREIGN KEY ("avatar_media_id") REFERENCES "media"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks"
            ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks"
            ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "chickens"
            ADD CONSTRAINT "FK_5a5180225797bf6ff39f8845f43" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "favorites"
            ADD CONSTRAINT "FK_35a6b05ee3b624d0de01ee50593" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "favorites"
            ADD CONSTRAINT "FK_6a2842a93cdc28fdc4a4e56486f" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "matches"
            ADD CONSTRAINT "FK_0397956d6bf4ab476badea9d512" FOREIGN KEY ("user_a_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "matches"
            ADD CONSTRAINT "FK_aafb9a58987255601ad58e5a183" FOREIGN KEY ("user_b_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "matches"
            ADD CONSTRAINT "FK_da7b6bf5876658d01107359271c" FOREIGN KEY ("chicken_a_id") REFERENCES "chickens"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "matches"
            ADD CONSTRAINT "FK_c25ff3c9aab12622d1fdb2eea8f" FOREIGN KEY ("chicken_b_id") REFERENCES "chickens"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "media"
            ADD CONSTRAINT "FK_8bd1ad5f79df58cfd7ad9c42fb5" FOREIGN KEY ("uploader_id") REFERENCES "accounts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "media"
            ADD CONSTRAINT "FK_d41106a246d66f0dc51f0731aba" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "viewings"
            ADD CONSTRAINT "FK_d27924e99aa76f6c0e6bc775191" FOREIGN KEY ("match_id") REFERENCES "matches"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "viewings"
            ADD CONSTRAINT "FK_e63aab9aabbfb3ef489181e4f3f" FOREIGN KEY ("proposer_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "viewings"
            ADD CONSTRAINT "FK_aab37a33584051f7346200490b7" FOREIGN KEY ("supersedes_id") REFERENCES "viewings"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_5fdaf93e2a9fbc143071e7059e0" FOREIGN KEY ("match_id") REFERENCES "matches"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_22133395bd13b970ccd0c34ab22" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_a3ad437aa7b8f8a5a9093819aea" FOREIGN KEY ("media_id") REFERENCES "media"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "messages"
            ADD CONSTRAINT "FK_83ed974eaeed73a6c96a9449308" FOREIGN KEY ("viewing_id") REFERENCES "viewings"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "swipes"
            ADD CONSTRAINT "FK_577e2799fecb365b213b929f6bc" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "swipes"
            ADD CONSTRAINT "FK_872245db0b82121c5985e9c6f94" FOREIGN KEY ("chicken_id") REFERENCES "chickens"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "swipes" DROP CONSTRAINT "FK_872245db0b82121c5985e9c6f94"
        `);
    await queryRunner.query(`
            ALTER TABLE "swipes" DROP CONSTRAINT "FK_577e2799fecb365b213b929f6bc"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_83ed974eaeed73a6c96a9449308"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_a3ad437aa7b8f8a5a9093819aea"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_22133395bd13b970ccd0c34ab22"
        `);
    await queryRunner.query(`
            ALTER TABLE "messages" DROP CONSTRAINT "FK_5fdaf93e2a9fbc143071e7059e0"
        `);
    await queryRunner.query(`
            ALTER TABLE "viewings" DROP CONSTRAINT "FK_aab37a33584051f7346200490b7"
        `);
    await queryRunner.query(`
            ALTER TABLE "viewings" DROP CONSTRAINT "FK_e63aab9aabbfb3ef489181e4f3f"
        `);
    await queryRunner.query(`
            ALTER TABLE "viewings" DROP CONSTRAINT "FK_d27924e99aa76f6c0e6bc775191"
        `);
    await queryRunner.query(`
            ALTER TABLE "media" DROP CONSTRAINT "FK_d41106a246d66f0dc51f0731aba"
        `);
    await queryRunner.query(`
            ALTER TABLE "media" DROP CONSTRAINT "FK_8bd1ad5f79df58cfd7ad9c42fb5"
        `);
    await queryRunner.query(`
            ALTER TABLE "matches" DROP CONSTRAINT "FK_c25ff3c9aab12622d1fdb2eea8f"
        `);
    await queryRunner.query(`
            ALTER TABLE "matches" DROP CONSTRAINT "FK_da7b6bf5876658d01107359271c"
        `);
    await queryRunner.query(`
            ALTER TABLE "matches" DROP CONSTRAINT "FK_aafb9a58987255601ad58e5a183"
        `);
    await queryRunner.query(`
            ALTER TABLE "matches" DROP CONSTRAINT "FK_0397956d6bf4ab476badea9d512"
        `);
    await queryRunner.query(`
            ALTER TABLE "favorites" DROP CONSTRAINT "FK_6a2842a93cdc28fdc4a4e56486f"
        `);
    await queryRunner.query(`
            ALTER TABLE "favorites" DROP CONSTRAINT "FK_35a6b05ee3b624d0de01ee50593"
        `);
    await queryRunner.query(`
            ALTER TABLE "chickens" DROP CONSTRAINT "FK_5a5180225797bf6ff39f8845f43"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks" DROP CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocks" DROP CONSTRAINT "FK_74f530c6fbffc357047b263818d"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_d9c628b3f5b6ae73eb41c2045eb"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_a3ffb1c0c8416b9fc6f907b7433"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_da0cf19646ff5c6e3c0284468e5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."swipes_likes_sent_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."swipes_likes_received_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_872245db0b82121c5985e9c6f9"
        `);
    await queryRunner.query(`
            DROP TABLE "swipes"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."swipes_action_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b3ef8cde392852222c720a2715"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1778c05eece185b0ba1466ae1c"
        `);
    await queryRunner.query(`
            DROP TABLE "messages"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."messages_kind_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_46e4d22715083e2a127c5e2d98"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e63aab9aabbfb3ef489181e4f3"
        `);
    await queryRunner.query(`
            DROP TABLE "viewings"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."viewings_status_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1c3c5df4556dd13b5c662c99bd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."media_unattached_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8bd1ad5f79df58cfd7ad9c42fb"
        `);
    await queryRunner.query(`
            DROP TABLE "media"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."media_upload_state_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."media_purpose_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."media_kind_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_aafb9a58987255601ad58e5a18"
        `);
    await queryRunner.query(`
            DROP TABLE "matches"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."matches_status_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ccab1ecb7c244405ad612b8e27"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6a2842a93cdc28fdc4a4e56486"
        `);
    await queryRunner.query(`
            DROP TABLE "favorites"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3373faafd5226a92450ffbe9c6"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."chickens_discover_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."chickens_discover_province_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."chickens_discover_breed_index"
        `);
    await queryRunner.query(`
            DROP TABLE "chickens"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."chickens_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."chickens_flock_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."chickens_sex_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_806f6a5d38d031cdd868fd5e37"
        `);
    await queryRunner.query(`
            DROP TABLE "blocks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_bb4e44bea059fbe471d9f98cb9"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."users_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."users_language_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "verification_codes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_da0cf19646ff5c6e3c0284468e"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "accounts"
        `);
  }
}
