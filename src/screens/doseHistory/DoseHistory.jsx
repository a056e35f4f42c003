import { useState } from 'react';
import ChoiceGroup from '../../components/ChoiceGroup';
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
        <ChoiceGroup
          label="Doses to show"
          options={SECTION_OPTIONS}
          value={section}
          minColumnWidth={130}
          onChange={setSection}
        />
      }
    />
  );
};

export default DoseHistory;
