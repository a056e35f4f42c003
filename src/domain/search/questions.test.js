import { createSearchRunner, SEARCH_RECORDS } from '../../../test/searchData';

const runSearch = createSearchRunner(SEARCH_RECORDS);

test.each([
  ['where are my keys', 'Car key'],
  ['Where did I put my glasses?', 'Reading glasses'],
  ["I can't find my spectacles", 'Reading glasses'],
  ['WHERE.IS.MY.PURSE', 'Handbag'],
  ['i lost my hearing aid', 'Hearing aids'],
  ["where's the clicker", 'T.V. remote'],
  ['television remote control', 'T.V. remote'],
  ['where do I keep the medicare card', 'Medicare card'],
  ['do we have a battery', 'Spare batteries'],
  ['what is in the hall closet', 'Handbag'],
  ['who is Rosa', 'Rosa Diaz'],
  ['who is Will', 'Will'],
  ["what is my daughter's name", 'Rosa Diaz'],
  ['who has my spare key', 'Sam'],
  ['who is driving me to choir', 'Anna'],
  ['that lady from choir', 'Anna'],
  ['name of my neighbour', 'Sam'],
  ['the man at the drugstore', 'José'],
  ['when is Rosa’s birthday', 'Rosa Diaz'],
  ['whose birthday is next', 'Lily'],
  ['when was Lily born', 'Lily'],
  ["what is Rosa's phone number", 'Rosa'],
  ['call my daughter', 'Rosa'],
  ['who do I call in an emergency', 'Rosa'],
  ['who is 303-555-0178', 'Tom'],
  ["plumber's number", 'Plumber'],
  ['when is my next appointment', 'Physical therapy'],
  ["what's coming up", 'Physical therapy'],
  ['what is next', 'Physical therapy'],
  ['what do I have this afternoon', 'Physical therapy'],
  ['when do I see the doctor', 'Dr. Patel'],
  ['what time is the dentist', 'Dentist'],
  ['dental appt', 'Dentist'],
  ['when is my haircut', 'Salon'],
  ['anything tomorrow?', 'Salon'],
  ['what am I doing on Tuesday', 'Dr. Patel'],
  ['when did I last have a flu shot', 'Flu shot'],
  ['how much metformin do I take', 'Metformin'],
  ['which pill is for blood pressure', 'Lisinopril'],
  ['diabetes medicine', 'Metformin'],
  ['allergies', 'emergency card'],
  ['what am I allergic to', 'emergency card'],
  ['what is my address', 'emergency card'],
  ['where do I live', 'emergency card'],
  ['how old am I', 'emergency card'],
  ['who am I', 'emergency card'],
  ['what day does the garbage go out', 'Trash day'],
  ['password for the internet', 'Wi-Fi password'],
  ['did I water the fern', 'Water the ferns'],
])('%j finds %j first', (query, expectedName) => {
  expect(runSearch(query).names[0]).toBe(expectedName);
});

test.each([
  ['dentist appointment', ['Dentist']],
  ['January 15', ['Dentist']],
  ['Jan. 15th', ['Dentist']],
  ['the 15th of January', ['Dentist']],
  ['1/15', ['Dentist']],
  ['february', ['Eye check']],
  ['appointments this week', ['Physical therapy', 'Salon']],
  ['next week', ['Dr. Patel', 'Dentist']],
  ['next month', ['Eye check']],
  ['birthdays in January', ['Lily', 'Will']],
  ['birthday tomorrow', ['Lily']],
  ['my grandkids', ['Lily', 'Will']],
  ['where is my will', ['Will', 'Papers']],
  ['this weekend', ['Salon', 'Lily']],
  ['10:30', ['Dentist']],
  ['3:30', ['Physical therapy']],
  ['6 p.m. pills', ['Metformin']],
  ['may I take metformin', ['Metformin']],
  ['500mg', ['Metformin']],
  ['list of medications', ['Metformin', 'Lisinopril', 'Alendronate']],
  ['medication', ['Metformin', 'Lisinopril', 'Alendronate']],
  ['what pills do I take today', ['Metformin', 'Lisinopril']],
  ['Sunday morning meds', ['Metformin', 'Alendronate']],
  ['what do I take tonight', ['Metformin', 'Lisinopril']],
  ['hearing', ['Hearing aids']],
  ['+1 202 555 0143', ['Rosa']],
  ['2025550199', ['Plumber']],
])('%j finds exactly %j', (query, expectedNames) => {
  expect(runSearch(query)).toEqual({ status: 'exact', names: expectedNames });
});

test.each([
  ['glases', ['Reading glasses']],
  ['where are my keays', ['Car key', 'Sam']],
  ['Rsoa', ['Rosa Diaz', 'Rosa']],
  ['metforman pills', ['Metformin']],
  ['lysinapril', ['Lisinopril']],
  ['dentist apointment', ['Dentist']],
  ['alergies', ['emergency card']],
  ['my silly glases', ['Reading glasses']],
])('%j is a near spelling of %j', (query, expectedNames) => {
  expect(runSearch(query)).toEqual({ status: 'similar', names: expectedNames });
});

test.each([
  ['%', 'incomplete'],
  ['wher', 'incomplete'],
  ['where did I put my', 'incomplete'],
  ['zebra', 'none'],
  ['warfarin 500', 'none'],
  ['wedding ring', 'none'],
  ['6 am', 'none'],
  ['January 1', 'none'],
  ['podiatrist appointment', 'none'],
  ['warfarin 10 mg', 'none'],
  ['+1 302 555 0143', 'none'],
])('%j has no match and the status %j', (query, expectedStatus) => {
  expect(runSearch(query)).toEqual({ status: expectedStatus, names: [] });
});
