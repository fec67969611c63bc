import { useQuery } from '@tanstack/react-query';
import Loaded from '../components/Loaded';

/** A component that the browser downloads when it is first shown. Unlike React.lazy, it adds no delay and can be retried. */
export const loadable = (name, load) => (props) => {
  const query = useQuery({ queryKey: ['code', name], queryFn: load, staleTime: 'static', gcTime: Infinity, structuralSharing: false });
  return <Loaded query={query}>{({ default: Component }) => <Component {...props} />}</Loaded>;
};
