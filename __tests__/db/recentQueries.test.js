import { listRecentQueries, rememberQuery } from '../../db/recentQueries';
import { reinstall } from '../support/updateScenario';

beforeEach(reinstall);

test('the last 20 queries are kept, newest first and each once, whatever the clock says', async () => {
  for (let number = 1; number <= 22; number++) await rememberQuery(`query ${number}`, '2027-01-07T10:00:00Z');
  await rememberQuery('QUERY 10', '2020-01-01T00:00:00Z');
  const queries = await listRecentQueries();
  expect(queries).toHaveLength(20);
  expect([...queries.slice(0, 2), queries.at(-1)]).toEqual(['QUERY 10', 'query 22', 'query 3']);
});

test('a query stays text', async () => {
  await rememberQuery("'); DROP TABLE recentQueries; --", '2027-01-07T10:00:00Z');
  expect(await listRecentQueries()).toEqual(["'); DROP TABLE recentQueries; --"]);
});
