import Initials from './Initials';
import Photo from './Photo';

/** A person's photo, or their initials if none exists or loads. */
const Avatar = ({ name, photoUri, size = 64, borderRadius }) => (
  <Photo
    photoUri={photoUri}
    size={size}
    borderRadius={borderRadius}
    alt={`Photo of ${name}`}
    fallback={<Initials name={name} size={size} />}
  />
);

export default Avatar;
