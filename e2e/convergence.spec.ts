import fc from 'fast-check';

import { listOwnedRecords } from '@/repositories/records';

import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { SimulatedPhone } from './support/SimulatedPhone';
import { addRecord, createUser } from './support/users';

const HOUR_MS = 3_600_000;
/** Each phone has one field that only it edits. Both edit media_grade. */
const OWN_FIELDS = ['notes', 'shelf_location'];

const faults = fc.array(fc.constantFrom('none', 'lostRequest', 'lostResponse', 'repeatedRequest'), {
  maxLength: 5,
});
const steps = fc.array(
  fc.record({
    phoneIndex: fc.constantFrom(0, 1),
    action: fc.constantFrom('editOwnField', 'grade', 'add', 'delete', 'spin', 'sync', 'sync'),
    grade: fc.constantFrom('M', 'VG', 'P'),
    faults,
    crashAfterWrites: fc.option(fc.nat(6), { freq: 2 }),
  }),
  { minLength: 12, maxLength: 24 },
);
const clockSkew = fc.constantFrom(-HOUR_MS, 0, HOUR_MS);

/** Runs the steps, lets both phones sync without faults, and restarts them. */
async function runScenario(clockSkews, scenarioSteps) {
  const user = await createUser();
  const { id: sharedId, ...fields } = await addRecord(user, { artist: 'A', title: 'Shared' });
  const phones = clockSkews.map((skewMs) => new SimulatedPhone(user.tokens.access, skewMs));
  const acceptedValues = { notes: '', shelf_location: '' };
  for (const phone of phones) {
    await phone.start();
    await phone.sync();
  }

  for (const [stepIndex, step] of scenarioSteps.entries()) {
    const phone = phones[step.phoneIndex];
    const records = listOwnedRecords(phone.collection.store.getState().records);
    const addedRecord = records.find(({ id }) => id !== sharedId);
    const actions = {
      editOwnField: async () => {
        const changes = { [OWN_FIELDS[step.phoneIndex]]: `step ${stepIndex}` };
        await phone.records.update({ id: sharedId }, changes);
        Object.assign(acceptedValues, changes);
      },
      grade: () =>
        phone.records.update({ id: addedRecord?.id ?? sharedId }, { media_grade: step.grade }),
      add: () => phone.records.create({ ...fields, title: `step ${stepIndex}` }),
      delete: async () => addedRecord && phone.records.remove(addedRecord.id),
      spin: () => phone.spins.log(addedRecord?.id ?? sharedId),
      sync: () => phone.sync(step.faults),
    };
    phone.crashAfterWrites(step.crashAfterWrites ?? Infinity);
    await actions[step.action]().catch(() => undefined);
    await phone.restartIfCrashed();
  }

  for (const phone of [...phones, phones[0]]) {
    await phone.start();
    await phone.sync();
  }
  for (const phone of phones) await phone.start();
  const states = phones.map((phone) => phone.collection.store.getState());
  return { states, sharedId, acceptedValues, server: await getData(user.api.GET('/sync')) };
}

test('two phones converge on the server, and each keeps the field that only it edited', async () => {
  test.slow();
  const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

  await fc.assert(
    fc.asyncProperty(fc.tuple(clockSkew, clockSkew), steps, async (clockSkews, scenarioSteps) => {
      const { states, sharedId, acceptedValues, server } = await runScenario(
        clockSkews,
        scenarioSteps,
      );

      for (const { records, spins, outbox } of states) {
        expect(records).toEqual(indexById(server.records));
        expect(spins).toEqual(indexById(server.spins));
        expect(records.get(sharedId)).toMatchObject(acceptedValues);
        expect(outbox.filter(({ status }) => status !== 'failed')).toEqual([]);
      }
    }),
    { seed: 2027, numRuns: 25, endOnFailure: true },
  );
});
