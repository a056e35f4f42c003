import ChoiceGroup from '../../../components/ChoiceGroup';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import { ROUTINE_CATEGORIES } from '../../../constants/routine';
import { ROUTINE_CATEGORY_STYLES } from '../../../constants/routineCategories';

const OPTIONS = ROUTINE_CATEGORIES.map(value => ({
  value,
  label: ROUTINE_CATEGORY_STYLES[value].label,
}));

const CategoryField = () => {
  const { value, setValue, error } = useFormField('category');

  return (
    <FieldFrame name="category" label="Category" error={error}>
      <ChoiceGroup
        label="Category"
        options={OPTIONS}
        value={value}
        columnCount={2}
        minColumnWidth={148}
        onChange={setValue}
      />
    </FieldFrame>
  );
};

export default CategoryField;
