import Card from '../Card';
import SwitchRow from '../SwitchRow';
import { useFormField } from './useFormField';

const SwitchField = ({ name, title, detail }) => {
  const { value, setValue } = useFormField(name);

  return (
    <Card>
      <SwitchRow
        title={title}
        detail={detail}
        value={value}
        onChange={setValue}
      />
    </Card>
  );
};

export default SwitchField;
