import Button from '../../../components/Button';
import SectionHeader from '../../../components/SectionHeader';
import { useAppearance } from '../../../context/AppearanceContext';

/** A section whose button is beside `title` if it fits, and otherwise last. */
const ActionSection = ({
  title,
  isTitleLong = false,
  buttonProps,
  children,
}) => {
  const { isLargeScreen, isStacked } = useAppearance();
  const isButtonLast = isStacked || (isTitleLong && !isLargeScreen);
  // Under "I took this now", a second tinted button would be mistaken for it.
  const button = (
    <Button
      {...buttonProps}
      variant={isButtonLast ? 'outlined' : 'tinted'}
      isSmall
    />
  );

  return (
    <>
      <SectionHeader title={title} action={!isButtonLast && button} />
      {children}
      {isButtonLast && button}
    </>
  );
};

export default ActionSection;
