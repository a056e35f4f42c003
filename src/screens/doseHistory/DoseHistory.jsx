import { useState } from 'react';
import TwoColumnChoice from '../../components/TwoColumnChoice';
import LateDoseList from './components/LateDoseList';
import TickList from './components/TickList';

const SECTION_OPTIONS = [
  { value: 'ticks', label: 'Checked off' },
  { value: 'lateDoses', label: 'Not checked' },
];

const DoseHistory = () => {
  const [section, setSection] = useState('ticks');
  const SectionList = section === 'ticks' ? TickList : LateDoseList;

  return (
    <SectionList
      sectionChoice={
        <TwoColumnChoice
          label="Doses to show"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      }
    />
  );
};

export default DoseHistory;
