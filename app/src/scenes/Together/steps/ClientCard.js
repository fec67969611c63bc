import Card from '../../../components/Card';
import colors from '../../../utils/colors';

/** Where the client speaks for themselves. */
const ClientCard = (props) => <Card style={{ backgroundColor: colors.clientTint, gap: 14 }} {...props} />;

export default ClientCard;
