import type { MigrationInterface, QueryRunner } from 'typeorm';

// array_to_tsvector uses no parser or dictionary, so the result does not depend on the database's locale.
const BUILD_SUFFIXES = `
  CREATE FUNCTION build_search_suffixes(content text) RETURNS tsvector
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
  DECLARE
    normalized text := normalize_search_text(coalesce(content, ''));
    suffixes text[] := '{}';
  BEGIN
    FOR start_index IN 1..length(normalized) LOOP
      suffixes := suffixes || substr(normalized, start_index);
    END LOOP;
    -- Prefixes add no match. They put common first words, such as ฟาร์ม, into the planner's statistics.
    FOR prefix_length IN 3..least(length(normalized), 8) LOOP
      suffixes := suffixes || left(normalized, prefix_length);
    END LOOP;
    RETURN array_to_tsvector(suffixes);
  END $$`;

// They take rows, not ids: during a bulk insert the table has no statistics, and a join with it is quadratic.
const REFRESH_DOCUMENTS = `
  CREATE FUNCTION refresh_chicken_search_documents(changed chickens[]) RETURNS void LANGUAGE sql AS $$
    DELETE FROM chicken_search_documents WHERE chicken_id IN (SELECT id FROM unnest(changed));
    INSERT INTO chicken_search_documents (chicken_id, breed, province, created_at, suffixes)
    SELECT chicken.id, chicken.breed, chicken.province, chicken.created_at,
      build_search_suffixes(chicken.name) || build_search_suffixes(chicken.breed_other)
        || build_search_suffixes(chicken.color) || build_search_suffixes(owner.display_name)
    FROM unnest(changed) chicken JOIN users owner ON owner.id = chicken.owner_id
    WHERE chicken.status = 'active' AND chicken.flock_status = 'in_flock' AND owner.status = 'active'
    ORDER BY chicken.created_at;
  $$;

  CREATE FUNCTION refresh_user_search_documents(changed users[]) RETURNS void LANGUAGE sql AS $$
    DELETE FROM user_search_documents WHERE user_id IN (SELECT id FROM unnest(changed));
    INSERT INTO user_search_documents (user_id, province, created_at, suffixes)
    SELECT id, province, created_at, build_search_suffixes(display_name)
    FROM unnest(changed) WHERE status = 'active'
    ORDER BY created_at;
  $$`;

const CHICKEN_TRIGGERS = `
  CREATE FUNCTION index_inserted_chickens() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- A concurrent update of the owner cannot see these chickens, so one transaction waits for the other.
    PERFORM FROM users WHERE id IN (SELECT owner_id FROM inserted) FOR SHARE;
    PERFORM refresh_chicken_search_documents(ARRAY(SELECT inserted::chickens FROM inserted));
    RETURN NULL;
  END $$;
  CREATE TRIGGER search_insert AFTER INSERT ON chickens REFERENCING NEW TABLE AS inserted
  EXECUTE FUNCTION index_inserted_chickens();

  CREATE FUNCTION index_updated_chicken() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM refresh_chicken_search_documents(ARRAY[NEW]);
    RETURN NULL;
  END $$;
  CREATE TRIGGER search_update AFTER UPDATE ON chickens FOR EACH ROW
  WHEN ((OLD.name, OLD.breed, OLD.breed_other, OLD.color, OLD.province, OLD.status, OLD.flock_status, OLD.created_at)
    IS DISTINCT FROM
    (NEW.name, NEW.breed, NEW.breed_other, NEW.color, NEW.province, NEW.status, NEW.flock_status, NEW.created_at))
  EXECUTE FUNCTION index_updated_chicken()`;

const USER_TRIGGERS = `
  CREATE FUNCTION index_inserted_users() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM refresh_user_search_documents(ARRAY(SELECT inserted::users FROM inserted));
    RETURN NULL;
  END $$;
  CREATE TRIGGER search_insert AFTER INSERT ON users REFERENCING NEW TABLE AS inserted
  EXECUTE FUNCTION index_inserted_users();

  CREATE FUNCTION index_updated_user() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM refresh_user_search_documents(ARRAY[NEW]);
    -- Without the lock, a concurrent update of a chicken would index the previous display_name.
    PERFORM refresh_chicken_search_documents(
      ARRAY(SELECT chickens FROM chickens WHERE owner_id = NEW.id ORDER BY id FOR SHARE));
    RETURN NULL;
  END $$;
  CREATE TRIGGER search_update AFTER UPDATE ON users FOR EACH ROW
  WHEN ((OLD.display_name, OLD.province, OLD.status, OLD.created_at)
    IS DISTINCT FROM (NEW.display_name, NEW.province, NEW.status, NEW.created_at))
  EXECUTE FUNCTION index_updated_user()`;

// SKIP LOCKED: writers of one breed neither wait for each other nor deadlock. The next writer merges their rows.
const BREED_COUNT_TRIGGERS = `
  CREATE FUNCTION update_breed_counts() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    WITH merged AS (
      DELETE FROM breed_counts WHERE id = ANY(ARRAY(
        SELECT id FROM breed_counts WHERE breed IN (SELECT breed FROM changed) FOR UPDATE SKIP LOCKED))
      RETURNING breed, chicken_count
    )
    INSERT INTO breed_counts (breed, chicken_count)
    SELECT breed, sum(chicken_count)
    FROM (SELECT * FROM merged UNION ALL SELECT breed, TG_ARGV[0]::int FROM changed) counts
    GROUP BY breed HAVING sum(chicken_count) <> 0;
    RETURN NULL;
  END $$;
  CREATE TRIGGER count_insert AFTER INSERT ON chicken_search_documents REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION update_breed_counts('1');
  CREATE TRIGGER count_delete AFTER DELETE ON chicken_search_documents REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION update_breed_counts('-1')`;

/** Indexes the search documents, and keeps them and the breed counts in step with chickens and users. */
export class CreateSearchTriggers1799391581868 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    for (const table of ['chicken_search_documents', 'user_search_documents']) {
      // With fastupdate, every search would scan the index's pending list.
      await queryRunner.query(
        `CREATE INDEX ${table}_suffixes_index ON ${table} USING gin (suffixes) WITH (fastupdate = off)`,
      );
      // The planner tells common words from rare ones by these statistics.
      await queryRunner.query(`ALTER TABLE ${table} ALTER suffixes SET STATISTICS 500`);
    }
    await queryRunner.query(`
      CREATE INDEX chickens_search_age_index ON chickens (hatch_date)
      WHERE status = 'active' AND flock_status = 'in_flock'`);
    for (const sql of [
      BUILD_SUFFIXES,
      REFRESH_DOCUMENTS,
      CHICKEN_TRIGGERS,
      USER_TRIGGERS,
      BREED_COUNT_TRIGGERS,
    ]) {
      await queryRunner.query(sql);
    }
    await queryRunner.query('SELECT refresh_user_search_documents(ARRAY(SELECT users FROM users))');
    await queryRunner.query('SELECT refresh_chicken_search_documents(ARRAY(SELECT chickens FROM chickens))');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION update_breed_counts, index_updated_user, index_inserted_users, index_updated_chicken,
        index_inserted_chickens, refresh_user_search_documents, refresh_chicken_search_documents,
        build_search_suffixes CASCADE;
      DROP INDEX chicken_search_documents_suffixes_index, user_search_documents_suffixes_index,
        chickens_search_age_index;
      TRUNCATE chicken_search_documents, user_search_documents, breed_counts`);
  }
}
