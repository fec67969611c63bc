import { useNavigation } from '@react-navigation/native';
import { countOf } from '../../../../common/text.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

const ROOM_IN_CHARACTERS = 100;

/** The first warnings, which leave room for the file on a small screen. Catch up has them all. */
const HeaderWarnings = ({ theCase: { id: caseId, warnings = [] } }) => {
  const navigation = useNavigation();
  const shown = warnings.slice(0, warnings.slice(0, 2).join('').length > ROOM_IN_CHARACTERS ? 1 : 2);
  const more = warnings.length - shown.length;
  return (
    <>
      {shown.map((warning, index) => (
        <Banner key={index} role="note" aria-label="Warning" message={warning} style={{ maxWidth: '100%' }} />
      ))}
      {more > 0 ? (
        <Button small kind="header" label={countOf(more, 'more warning')} onPress={() => navigation.navigate('CatchUp', { caseId })} />
      ) : null}
    </>
  );
};

export default HeaderWarnings;
