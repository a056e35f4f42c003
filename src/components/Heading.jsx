import AppText from './AppText';

/** `accessible` lets Android's screen reader take the focus here. */
const Heading = ({ variant = 'heading', ...textProps }) => (
  <AppText
    accessible
    role="heading"
    variant={variant}
    weight="bold"
    {...textProps}
  />
);

export default Heading;
