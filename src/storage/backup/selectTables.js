/**
 * Describes every table of the connection's own file. Restore and delete-all work from this list,
 * so they include a table that a later migration adds.
 *
 * @returns {Promise<{ tableName: string, columnNames: string[], keyColumnNames: string[] }[]>}
 */
export async function selectTables(connection) {
  const rows = await connection.getAllAsync(
    `SELECT tables.name AS tableName,
       json_group_array(columns.name ORDER BY columns.cid) AS columnNamesJson,
       json_group_array(columns.name ORDER BY columns.pk) FILTER (WHERE columns.pk > 0) AS keyJson
     FROM main.sqlite_schema AS tables, pragma_table_info(tables.name, 'main') AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     GROUP BY tables.name ORDER BY tables.name`,
  );
  return rows.map(({ tableName, columnNamesJson, keyJson }) => {
    const columnNames = JSON.parse(columnNamesJson);
    const keyColumnNames = JSON.parse(keyJson);
    return keyColumnNames.length > 0
      ? { tableName, columnNames, keyColumnNames }
      : { tableName, columnNames: ['rowid', ...columnNames], keyColumnNames: ['rowid'] };
  });
}
