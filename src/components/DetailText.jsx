import AppText from './AppText';

const DetailText = textProps => (
  <AppText variant="detail" color="foreground-muted" {...textProps} />
);

export default DetailText;
