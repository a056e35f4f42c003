import { setDoseTick } from '../../src/operations/doseTicks';
import { saveMedication } from '../../src/operations/medications';
import { deleteRecord } from '../../src/operations/records';
import { describeWriteFaults } from './describeWriteFaults';
import { MEDICATION, TICKED_DOSE, UNTICKED_DOSE } from './scenario';

describeWriteFaults({
  'adding a medication': saveMedication({ ...MEDICATION, id: undefined }),
  'editing the time of a ticked dose': saveMedication({
    ...MEDICATION,
    times: ['09:00', '18:00'],
  }),
  'deleting a medication': deleteRecord('medications', MEDICATION.id),
  'ticking a dose': setDoseTick(UNTICKED_DOSE, true),
  'ticking a ticked dose': setDoseTick(TICKED_DOSE, true),
  'unticking a dose': setDoseTick(TICKED_DOSE, false),
});
