import Tag from '../../components/Tag';

const CountTag = ({ count }) => (count ? <Tag tone="red" label={count > 99 ? '99+' : String(count)} /> : null);

export default CountTag;
