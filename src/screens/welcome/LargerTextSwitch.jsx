import { useSelector } from 'react-redux';
import SwitchRow from '../../components/SwitchRow';
import { TEXT_SCALES } from '../../constants/settings';
import {
  AppearanceContext,
  useAppearance,
} from '../../context/AppearanceContext';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';
import { selectSettings } from '../../store/settingsSlice';

/** The row never stacks, so that the switch keeps its position at both text sizes. */
const LargerTextSwitch = () => {
  const appearance = useAppearance();
  const { textScale } = useSelector(selectSettings);
  const [saveSettings] = useOperation(updateSettings);

  const handleChange = isLarge =>
    saveSettings({
      textScale: isLarge ? TEXT_SCALES.large : TEXT_SCALES.standard,
    });

  return (
    <AppearanceContext value={{ ...appearance, isStacked: false }}>
      <SwitchRow
        title="Larger text"
        value={textScale > TEXT_SCALES.standard}
        onChange={handleChange}
      />
    </AppearanceContext>
  );
};

export default LargerTextSwitch;
