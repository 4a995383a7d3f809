import { finishDueWork } from '../clock/travel';
import type { DevServer } from '../devServer';
import { emptyDatabase } from './emptyDatabase';
import { asOneStatement, listTables } from './tables';

/** Copies every table. Returns a function that puts the copies back, as often as it is called. */
export async function takeSnapshot({ app, database }: DevServer): Promise<() => Promise<void>> {
  await finishDueWork(app);
  const tables = await listTables(database);
  await database.run('create schema snapshot');
  for (const { name } of tables) {
    await database.run(`create table snapshot.${name} as table ${name}`);
  }

  const insertions = tables.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`
  );
  return async () => {
    await finishDueWork(app);
    await emptyDatabase(database, asOneStatement(insertions));
  };
}
