import { useNavigation } from '@react-navigation/native';
import { countOf } from '../../../../common/text.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

const MOST_SHOWN = 2;

/** The first warnings, which leave room for the file on a small screen. Catch up has them all. */
const HeaderWarnings = ({ theCase: { id: caseId, warnings = [] } }) => {
  const navigation = useNavigation();
  const more = warnings.length - MOST_SHOWN;
  return (
    <>
      {warnings.slice(0, MOST_SHOWN).map((warning, index) => (
        <Banner key={index} role="note" aria-label="Warning" message={warning} style={{ maxWidth: '100%' }} />
      ))}
      {more > 0 ? (
        <Button small kind="header" label={countOf(more, 'more warning')} onPress={() => navigation.navigate('CatchUp', { caseId })} />
      ) : null}
    </>
  );
};

export default HeaderWarnings;
