import { mdiTagOutline } from '@mdi/js';
import { timeCategories } from '../../queries/timeCategories';
import RetirableList from '../Calendar/RetirableList';

const CategorySettings = () => (
  <RetirableList
    title="Time categories"
    records={timeCategories}
    icon={mdiTagOutline}
    hint="Every appointment and time record needs one, such as Direct contact or Travel."
    retiredHint="A retired category stays on its records and in reports, and cannot be chosen again."
  />
);

export default CategorySettings;
