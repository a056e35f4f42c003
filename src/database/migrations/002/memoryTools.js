export default [
  `ALTER TABLE people ADD birthday TEXT
     CHECK (birthday IS substr(date('2000-' || birthday), 6))`,
  `ALTER TABLE objectPlaces ADD photoUri TEXT CHECK (photoUri NOT LIKE '%/%')`,
  `ALTER TABLE emergencyContacts ADD photoUri TEXT
     CHECK (photoUri NOT LIKE '%/%')`,
  'ALTER TABLE appointments ADD seriesId TEXT',
  'ALTER TABLE routineItems DROP keepWithDoses',

  `CREATE TABLE emergencyCards (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) <= 60),
    birthDate TEXT CHECK (birthDate IS date(birthDate)),
    allergies TEXT NOT NULL CHECK (length(allergies) <= 500),
    conditions TEXT NOT NULL CHECK (length(conditions) <= 500),
    doctor TEXT NOT NULL CHECK (length(doctor) <= 200),
    address TEXT NOT NULL CHECK (length(address) <= 200),
    updatedAt TEXT NOT NULL
  ) STRICT`,
];
