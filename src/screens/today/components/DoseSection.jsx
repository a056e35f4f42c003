import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { isDoseEarly } from '../../../domain/doses';
import { setDoseTick } from '../../../operations/ticks';
import { formatTime } from '../../../utils/times';
import TickRow from './TickRow';

const DoseSection = ({ doses, currentTime }) => {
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
    <>
      <SectionHeader title="Today's medications" />
      <RowGroup>{doses.map(renderDose)}</RowGroup>
    </>
  );
};

export default DoseSection;
