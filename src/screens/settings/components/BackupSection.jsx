import { faFloppyDisk } from '@fortawesome/free-solid-svg-icons/faFloppyDisk';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import DetailText from '../../../components/DetailText';
import LinkRow from '../../../components/LinkRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { useCurrentDate } from '../../../context/ClockContext';
import { formatPastDate } from '../../../utils/dates';

const BackupSection = ({ lastBackupDate }) => {
  const currentDate = useCurrentDate();

  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <LinkRow
          title="Save a backup"
          detail={
            lastBackupDate
              ? `Last saved ${formatPastDate(lastBackupDate, currentDate)}`
              : 'None saved yet'
          }
          icon={faFloppyDisk}
          route={ROUTES.SAVE_BACKUP}
        />
        <LinkRow
          title="Restore a backup"
          detail="From a file you saved"
          icon={faRotateLeft}
          route={ROUTES.RESTORE_BACKUP}
        />
      </RowGroup>
      <DetailText>
        Your data is only on this phone. Save a backup before you change phones.
      </DetailText>
    </>
  );
};

export default BackupSection;
