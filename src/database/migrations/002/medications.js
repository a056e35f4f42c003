export default [
  `ALTER TABLE medications ADD frequency TEXT
     CHECK (frequency IN ('daily', 'weekly', 'interval', 'monthly', 'asNeeded'))`,
  `ALTER TABLE medications ADD weekdays TEXT NOT NULL DEFAULT '[]'
     CHECK (json_type(weekdays) = 'array')`,
  `ALTER TABLE medications ADD intervalDays INTEGER
     CHECK (intervalDays BETWEEN 2 AND 180)`,
  `ALTER TABLE medications ADD startDate TEXT
     CHECK (startDate IS date(startDate))`,
  'ALTER TABLE medications ADD endDate TEXT CHECK (endDate IS date(endDate))',
  `ALTER TABLE medications ADD photoUri TEXT CHECK (photoUri NOT LIKE '%/%')`,
  'ALTER TABLE medications ADD scheduleSavedAt TEXT',
  `UPDATE medications SET frequency = 'daily'
   WHERE showOnToday AND json_array_length(times) > 0`,
  'ALTER TABLE medications DROP showOnToday',

  // SQLite drops a foreign key or a unique constraint only with its table.
  'ALTER TABLE doseTicks RENAME TO version1DoseTicks',
  `CREATE TABLE doseTicks (
    id TEXT PRIMARY KEY,
    medicationId TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    dose TEXT NOT NULL CHECK (length(dose) <= 40),
    doseTime TEXT CHECK (doseTime IS strftime('%H:%M', doseTime)),
    date TEXT NOT NULL CHECK (date IS date(date)),
    tickedAt TEXT NOT NULL,
    utcOffsetMin INTEGER
  ) STRICT`,
  `INSERT INTO doseTicks (id, medicationId, name, dose, doseTime, date, tickedAt)
   SELECT tick.id, medicationId, name, '', doseTime, date, tickedAt
   FROM version1DoseTicks AS tick
   JOIN medications ON medications.id = tick.medicationId
   ORDER BY tick.rowid`,
  'DROP TABLE version1DoseTicks',
  'CREATE INDEX doseTicksByDate ON doseTicks (date)',
  'CREATE INDEX doseTicksByInstant ON doseTicks (tickedAt)',
  'CREATE INDEX doseTicksByName ON doseTicks (name, tickedAt)',
];
