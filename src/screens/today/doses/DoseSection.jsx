import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { isDoseEarly, listDailyDoses } from '../../../domain/doses';
import { setDoseTick } from '../../../operations/doseTicks';
import { getTimePart } from '../../../utils/dates';
import { formatTime } from '../../../utils/times';
import TickRow from '../components/TickRow';

const DoseSection = ({ doseRecords: { medications, ticks } }) => {
  const currentTime = getTimePart(useCurrentDateTime());
  const doses = listDailyDoses(medications, ticks);

  const renderDose = ({ medicationId, name, dose, doseTime, tickedAt }) => {
    const earlyQuestion = isDoseEarly(doseTime, currentTime) && {
      title: 'Did you take this already?',
      message: `This ${name} is for later today, at ${formatTime(doseTime)}. It is not yesterday's dose.`,
      cancelLabel: 'Not yet',
      confirmLabel: 'Yes, I took it',
    };
    return (
      <TickRow
        key={`${medicationId} ${doseTime}`}
        title={`${formatTime(doseTime)}, ${name}`}
        detail={dose}
        tickedAt={tickedAt}
        isMedication
        tickQuestion={earlyQuestion}
        tickOperation={setDoseTick}
        target={{ medicationId, doseTime }}
      />
    );
  };

  return (
    doses.length > 0 && (
      <>
        <SectionHeader title="Today's medications" />
        <RowGroup>{doses.map(renderDose)}</RowGroup>
      </>
    )
  );
};

export default DoseSection;
