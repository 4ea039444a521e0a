import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The moderators' view and functions, which docs/moderation.md describes. A target is a chicken or a user. */
export class CreateModerationFunctions1799391510000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE VIEW moderation_queue AS
      SELECT
        coalesce(chickens.id, users.id) AS target_id,
        CASE WHEN chickens.id IS NULL THEN 'user' ELSE 'chicken' END AS target_kind,
        coalesce(chickens.name, users.display_name) AS target_name,
        CASE
          WHEN chickens.status = 'hidden' AND chickens.is_auto_hidden THEN 'auto_hidden'
          ELSE coalesce(chickens.status::text, users.status::text)
        END AS target_status,
        users.id AS user_id,
        users.status::text AS user_status,
        bool_or(reports.reason IN ('animal_welfare', 'fraud')) AS is_priority,
        count(*)::integer AS report_count,
        array_agg(DISTINCT reports.reason::text) AS reasons,
        array_remove(array_agg(reports.note ORDER BY reports.created_at), NULL) AS notes,
        min(reports.created_at) AS first_reported_at
      FROM reports
      JOIN users ON users.id = reports.user_id
      LEFT JOIN chickens ON chickens.id = reports.chicken_id
      WHERE reports.status = 'open'
      GROUP BY users.id, chickens.id
      ORDER BY is_priority DESC, first_reported_at`);

    await queryRunner.query(`
      CREATE FUNCTION lock_report_target(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM FROM chickens WHERE id = target_id FOR NO KEY UPDATE;
        IF FOUND THEN RETURN; END IF;
        PERFORM FROM users WHERE id = target_id FOR NO KEY UPDATE;
        IF FOUND THEN RETURN; END IF;
        RAISE EXCEPTION 'target_id % is neither a chicken nor a user', target_id;
      END $$`);

    await queryRunner.query(`
      CREATE FUNCTION suspend_account(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
      DECLARE
        successor_id uuid;
      BEGIN
        UPDATE users SET status = 'hidden' WHERE id = target_id AND status = 'active';
        -- A successor without a profile has no status. It is signed out, and its identifier is refused.
        DELETE FROM sessions WHERE account_id = target_id AND NOT EXISTS (SELECT FROM users WHERE id = target_id);
        FOR successor_id IN
          UPDATE retained_identifiers SET is_suspended = true WHERE account_id = target_id AND NOT is_suspended
          RETURNING successor_account_id
        LOOP
          CONTINUE WHEN successor_id IS NULL;
          RAISE NOTICE 'Suspending account %, which reuses an identifier of %', successor_id, target_id;
          PERFORM suspend_account(successor_id);
        END LOOP;
      END $$`);

    await queryRunner.query(`
      CREATE FUNCTION hide_target(target_id uuid) RETURNS void LANGUAGE sql AS $$
        SELECT lock_report_target(target_id);
        SELECT suspend_account(target_id);
        UPDATE chickens SET status = 'hidden', is_auto_hidden = false WHERE id = target_id AND status <> 'deleted';
      $$`);

    await queryRunner.query(`
      CREATE FUNCTION restore_target(target_id uuid) RETURNS void LANGUAGE sql AS $$
        SELECT lock_report_target(target_id);
        UPDATE users SET status = 'active' WHERE id = target_id AND status = 'hidden';
        UPDATE retained_identifiers SET is_suspended = false WHERE account_id = target_id;
        DELETE FROM retained_identifiers
        WHERE account_id = target_id AND NOT EXISTS (SELECT FROM account_deletions WHERE account_id = target_id);
        UPDATE chickens
        SET status = (CASE WHEN is_published THEN 'active' ELSE 'draft' END)::chickens_status_enum,
          is_auto_hidden = false
        WHERE id = target_id AND status = 'hidden';
      $$`);

    await queryRunner.query(`
      CREATE FUNCTION action_reports(target_id uuid) RETURNS void LANGUAGE sql AS $$
        SELECT lock_report_target(target_id);
        UPDATE chickens SET is_auto_hidden = false WHERE id = target_id;
        UPDATE reports SET status = 'actioned' WHERE status = 'open' AND coalesce(chicken_id, user_id) = target_id;
      $$`);

    await queryRunner.query(`
      CREATE FUNCTION dismiss_reports(target_id uuid) RETURNS void LANGUAGE sql AS $$
        SELECT lock_report_target(target_id);
        SELECT restore_target(id) FROM chickens WHERE id = target_id AND is_auto_hidden;
        UPDATE reports SET status = 'dismissed' WHERE status = 'open' AND coalesce(chicken_id, user_id) = target_id;
      $$`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION dismiss_reports, action_reports, restore_target, hide_target, suspend_account,
        lock_report_target`);
    await queryRunner.query('DROP VIEW moderation_queue');
  }
}
