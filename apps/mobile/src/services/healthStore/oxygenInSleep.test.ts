import { StandInHealthStore } from '#dev/standIns/healthStore.ts';
import { findNews } from './findNews';

const at = (hour) => new Date(2027, 2, 1, hour).getTime();

async function oxygenFound(types) {
  const store = new StandInHealthStore();
  store.sleep(at(0), at(6));
  store.measure('oxygen', at(3), 84);
  store.measure('oxygen', at(8), 86);
  const search = { enrolmentId: 'one', firstDate: '2027-03-01', types, known: [], now: at(10) };
  const { news } = await findNews(store, search);
  return news.filter(({ type }) => type === 'oxygen').map(({ value }) => value);
}

it('imports oxygen that was measured awake, and none from sleep', async () => {
  expect(await oxygenFound(['sleep', 'oxygen'])).toEqual([86]);
});

it('imports all oxygen where it may not read when the patient slept', async () => {
  expect(await oxygenFound(['oxygen'])).toEqual([84, 86]);
});
