import { View } from 'react-native';
import DetailText from '../../../components/DetailText';
import ListScreen from '../../../components/ListScreen';
import NoticeCard from '../../../components/NoticeCard';
import QueryError from '../../../components/QueryError';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { useCurrentDate } from '../../../context/ClockContext';
import {
  countDaysBetween,
  formatFullDate,
  formatWeekday,
} from '../../../utils/dates';

const formatDayTitle = (date, currentDate) =>
  ['Today', `Yesterday, ${formatWeekday(date)}`][
    countDaysBetween(date, currentDate)
  ] ?? formatFullDate(date, currentDate);

/**
 * A section of History. `days` are the `{ date, rows }` from `query`, a value of
 * `useQuery`. `emptyNotice` has the props of the `NoticeCard` for an empty list.
 */
const DayList = ({
  sectionChoice,
  query,
  days,
  hint,
  emptyNotice,
  renderRow,
  ...listProps
}) => {
  const currentDate = useCurrentDate();

  const renderDay = ({ date, rows }) => (
    <View className="gap-3">
      <SectionHeader title={formatDayTitle(date, currentDate)} />
      <RowGroup>{rows.map(renderRow)}</RowGroup>
    </View>
  );

  return (
    <ListScreen
      header={<ScreenHeader title="History" />}
      listHeader={
        <>
          {sectionChoice}
          {query.error && <QueryError onRetry={query.retry} />}
          {days.length > 0 && <DetailText variant="caption">{hint}</DetailText>}
          {query.data && days.length === 0 && <NoticeCard {...emptyNotice} />}
        </>
      }
      items={days.map(day => ({ ...day, id: day.date }))}
      renderItem={renderDay}
      {...listProps}
    />
  );
};

export default DayList;
