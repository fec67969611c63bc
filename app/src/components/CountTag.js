import Tag from './Tag';

/** How many things are waiting, or nothing. */
const CountTag = ({ count }) => (count ? <Tag tone="red" label={count > 99 ? '99+' : String(count)} /> : null);

export default CountTag;
