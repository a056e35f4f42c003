import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SectionHeader from '../../../components/SectionHeader';
import Tile from '../../../components/Tile';
import { useAppearance } from '../../../context/AppearanceContext';

/** A section's heading and "Add" button, and its empty line while it has no records. */
const HealthSectionHeader = ({ section, isEmpty, onAdd }) => {
  const { isStacked } = useAppearance();

  return (
    <>
      <SectionHeader
        title={section.title}
        action={
          <Button
            label="Add"
            accessibilityLabel={section.addLabel}
            icon={faPlus}
            variant="tinted"
            isSmall
            onPress={onAdd}
          />
        }
      />
      {isEmpty && (
        <Card className="mt-3 flex-row items-center gap-3.5 p-4">
          {!isStacked && (
            <Tile picture={section.picture} accent={section.accent} size={64} />
          )}
          <AppText className="flex-1">{section.emptyMessage}</AppText>
        </Card>
      )}
    </>
  );
};

export default HealthSectionHeader;
