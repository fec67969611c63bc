import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { limits } from '../../../common/limits.js';
import { api } from '../services/api';

export const isRefusal = (error) => error?.status === 403 || error?.status === 404;

// Options: `events` that refetch it, narrowed to `caseId`; `keepPrevious` shows the last answer while the parameters change; `enabled`.
const useQueryOptions = (kind, path, params, { events = [], caseId = params?.caseId, keepPrevious, ...options } = {}) => ({
  queryKey: [path, kind, params],
  meta: { events, caseId, screen: useContext(NavigationContext) },
  placeholderData: keepPrevious ? keepPreviousData : undefined,
  ...options,
});

// react-query keeps the last data when a refetch fails. That is right offline, and wrong once access has ended.
const forgettingIfRefused = (load) => (context) =>
  load(context).catch((error) => {
    if (isRefusal(error)) context.client.getQueryCache().find({ queryKey: context.queryKey })?.setState({ data: undefined, dataUpdatedAt: 0 });
    throw error;
  });

const resultOf = ({ data, error, refetch }) => ({ data: isRefusal(error) ? undefined : data, error, refetch });

/** One answer of the API. */
export const useData = (path, params, options) =>
  resultOf(useQuery({ ...useQueryOptions('data', path, params, options), queryFn: forgettingIfRefused(() => api.get(path, params)) }));

const rowsOf = ({ pages }) => pages.flatMap((page) => page.data);

/** A list that grows page by page: `data` is the rows so far. */
export const usePages = (path, params, options) => {
  const query = useInfiniteQuery({
    ...useQueryOptions('pages', path, params, options),
    queryFn: forgettingIfRefused(({ pageParam }) => api.page(path, { ...params, cursor: pageParam })),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: rowsOf,
  });
  const { hasNextPage, fetchNextPage } = query;
  return { ...resultOf(query), hasMore: hasNextPage, loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }) };
};

const fetchAllRows = async (path, params, cursor) => {
  const { data, next } = await api.page(path, { ...params, limit: limits.pageRows, cursor });
  return next ? [...data, ...(await fetchAllRows(path, params, next))] : data;
};

/** Every row of a list that is short by its nature. */
export const useAllRows = (path, params, options) =>
  resultOf(useQuery({ ...useQueryOptions('all', path, params, options), queryFn: forgettingIfRefused(() => fetchAllRows(path, params)) }));
