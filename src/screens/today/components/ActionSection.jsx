import SectionHeader from '../../../components/SectionHeader';
import { useAppearance } from '../../../context/AppearanceContext';

/** A section whose `action` button is beside `title` if it fits, and otherwise last. */
const ActionSection = ({ title, isTitleLong = false, action, children }) => {
  const { isStacked } = useAppearance();
  const isActionLast = isStacked || isTitleLong;

  return (
    <>
      <SectionHeader title={title} action={!isActionLast && action} />
      {children}
      {isActionLast && action}
    </>
  );
};

export default ActionSection;
