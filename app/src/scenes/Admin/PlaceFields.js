import { useState } from 'react';
import Field from '../../components/forms/Field';
import Picker from '../../components/inputs/Picker';
import { countryOptions, zoneOptions } from './places';

// A zone can have names, such as UTC, that the list leaves out.
const ZonePicker = (props) => <Picker {...props} text={props.value?.replaceAll('_', ' ')} />;

/** The time zone and the country: chosen where the device can list them, and otherwise typed. */
const PlaceFields = () => {
  const [zones] = useState(zoneOptions);
  const [countries] = useState(countryOptions);
  const countryHint = "Phone numbers are read as this country's.";
  return (
    <>
      <Field name="timeZone" {...(zones && { control: ZonePicker, options: zones })} hint="Periods and documents go by this zone." />
      {countries ? (
        <Field name="country" control={Picker} options={countries} hint={countryHint} />
      ) : (
        <Field name="country" autoCapitalize="characters" hint={`Two letters, such as DE or GB. ${countryHint}`} />
      )}
    </>
  );
};

export default PlaceFields;
