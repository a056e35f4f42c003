import AppText from './AppText';

const Heading = ({ variant = 'heading', ...textProps }) => (
  <AppText role="heading" variant={variant} weight="bold" {...textProps} />
);

export default Heading;
