import Tag from '../../components/Tag';

const tags = { signed: { tone: 'grey', label: 'Signed' }, confirmed: { tone: 'green', label: 'Confirmed' } };

const ProofTag = ({ proof: { state } }) => (state ? <Tag {...tags[state]} /> : null);

export default ProofTag;
