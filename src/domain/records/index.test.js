import { PHOTO_FIELD } from './fields';
import { RECORD_TYPES } from '.';

// The cleanup deletes every photo file that no `photoField` refers to.
test.each(Object.entries(RECORD_TYPES))(
  '%s declares its photo column as photoField',
  (_, { fields, photoField }) => {
    const photoColumns = Object.keys(fields).filter(
      name => fields[name] === PHOTO_FIELD,
    );

    expect(photoColumns).toEqual(photoField ? [photoField] : []);
  },
);
