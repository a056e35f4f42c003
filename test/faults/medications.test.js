import { addDoseTick, removeDoseTick } from '../../src/operations/doseTicks';
import { saveMedication } from '../../src/operations/medications';
import { deleteRecord } from '../../src/operations/records';
import { describeWriteFaults } from './describeWriteFaults';
import { MEDICATION, SCENARIO } from './scenario';

const [{ id: tickId, ...morningTick }] = SCENARIO.records.doseTicks;

describeWriteFaults({
  'adding a medication': saveMedication({ ...MEDICATION, id: undefined }),
  'editing the time of a ticked dose': saveMedication({
    ...MEDICATION,
    times: ['09:00', '18:00'],
    timeChanges: [{ storedTime: '08:00', time: '09:00' }],
  }),
  'replacing a dose': saveMedication({
    ...MEDICATION,
    id: undefined,
    startDate: '2027-01-09',
    replacedId: MEDICATION.id,
  }),
  'deleting a medication': deleteRecord('medications', MEDICATION.id),
  'ticking a dose': addDoseTick({ ...morningTick, doseTime: '18:00' }),
  'ticking an as-needed dose': addDoseTick({ ...morningTick, doseTime: null }),
  'unticking a dose': removeDoseTick(tickId),
});
