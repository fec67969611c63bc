import Field from '../../components/forms/Field';
import Picker from '../../components/inputs/Picker';

export const devicePlace = () => {
  const { timeZone, locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { timeZone, country: locale.match(/-([A-Z]{2})\b/)?.[1] ?? '' };
};

// Browsers can list the zones. On a phone, which cannot, the name is typed.
const zones = Intl.supportedValuesOf?.('timeZone').map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
const ZonePicker = (props) => <Picker {...props} options={zones} text={props.value} />;

const PlaceFields = () => (
  <>
    <Field name="timeZone" control={zones && ZonePicker} hint="Periods and documents go by this zone." />
    <Field name="country" autoCapitalize="characters" hint="Two letters, such as DE or GB. Phone numbers are read as this country's." />
  </>
);

export default PlaceFields;
