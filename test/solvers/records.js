const PEOPLE = {
  Anna: 'Daughter',
  Boris: 'Son',
  Clara: 'Neighbor',
  David: 'Doctor',
  Elena: 'Niece',
  Felix: 'Nephew',
  Gloria: 'Sister',
  Hugo: 'Brother',
  Irene: 'Cousin',
  Jonas: 'Gardener',
  Karen: 'Nurse',
  Luis: 'Pastor',
};

const LOCATIONS = {
  Keys: 'Hall table',
  Wallet: 'Coat pocket',
  Passport: 'Safe',
  Umbrella: 'Porch',
  Scissors: 'Sewing basket',
  Stamps: 'Desk',
  Flashlight: 'Garage',
  Gloves: 'Closet',
};

const buildRecords = (entries, firstKey, secondKey) =>
  Object.entries(entries).map(([id, value]) => ({
    id,
    [firstKey]: id,
    [secondKey]: value,
    photoUri: null,
    lastAskedAt: null,
    lastAskedAnswer: null,
    wasMissed: false,
  }));

/** Twelve people and eight objects that no game has asked about. */
export const RECORDS_BY_GAME_ID = {
  facesAndNames: buildRecords(PEOPLE, 'name', 'relationship'),
  objectRecall: buildRecords(LOCATIONS, 'item', 'location'),
};
