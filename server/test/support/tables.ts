export async function listTables(app, schemaNames = ['public']) {
  const rows = await app.manager.query(
    `SELECT format('%I.%I', table_schema, table_name)::regclass::text AS name FROM information_schema.tables
     WHERE table_schema = ANY($1) AND table_type = 'BASE TABLE'`,
    [schemaNames],
  );
  return rows.map((row) => row.name).sort();
}

/** Searches every column of every table, and returns the rows that contain one of `texts`, by table name. */
export async function searchTables(app, texts, schemaNames?) {
  const selects = (await listTables(app, schemaNames)).map(
    (table) => `SELECT '${table}' AS name, to_jsonb(record) AS record FROM ${table} record`,
  );
  const tables = await app.manager.query(
    `SELECT name, jsonb_agg(record ORDER BY record) AS records FROM (${selects.join(' UNION ALL ')}) records
     WHERE record::text ILIKE ANY($1) GROUP BY name ORDER BY name`,
    [texts.map((text) => `%${text}%`)],
  );
  return Object.fromEntries(tables.map(({ name, records }) => [name, records]));
}

/** Copies the application's tables, and returns a function that restores them. */
export async function createSnapshot(app) {
  const tables = await listTables(app);
  await app.manager.query('CREATE SCHEMA snapshot');
  for (const table of tables) await app.manager.query(`CREATE TABLE snapshot.${table} AS TABLE ${table}`);

  // Foreign keys are checked at the end of a statement, so one statement for all tables needs no order.
  const combineStatements = (buildStatement) =>
    `WITH ${tables.map((table) => `changed_${table} AS (${buildStatement(table)})`).join(', ')} SELECT;`;
  const restoreSql =
    combineStatements((table) => `DELETE FROM ${table}`) +
    combineStatements((table) => `INSERT INTO ${table} TABLE snapshot.${table}`);
  return () => app.manager.query(restoreSql);
}
