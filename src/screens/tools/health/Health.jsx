import ScreenHeader from '../../../components/ScreenHeader';
import MedicationList from '../medications/MedicationList';
import AppointmentList from './AppointmentList';
import SectionChoice from './SectionChoice';

const Health = ({ navigation, route }) => {
  const section = route.params?.section ?? 'medications';
  const List = section === 'medications' ? MedicationList : AppointmentList;

  return (
    <List
      header={<ScreenHeader title="Health" />}
      listHeader={
        <SectionChoice
          section={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      }
    />
  );
};

export default Health;
