import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { limits } from '../../../common/limits.js';
import { api } from '../services/api';
import { signInState } from '../services/signInState';

export const isRefusal = (error) => error?.status === 403 || error?.status === 404;

// Options: `events` that refetch it, narrowed to `caseId`; `keepPrevious` shows the last answer while the parameters change; `enabled`.
const queryOptions = (kind, path, params, { events = [], caseId = params?.caseId, keepPrevious, screen, ...options }) => ({
  queryKey: [path, kind, params],
  meta: { events, caseId, screen },
  placeholderData: keepPrevious ? keepPreviousData : undefined,
  ...options,
});

const useOnScreen = (options) => ({ ...options, screen: useContext(NavigationContext) });

// react-query keeps the last data when a refetch fails. That is right offline, and wrong once access has ended.
const forgettingIfRefused = (load) => (context) =>
  load(context).catch((error) => {
    if (isRefusal(error)) context.client.getQueryCache().find({ queryKey: context.queryKey })?.setState({ data: undefined, dataUpdatedAt: 0 });
    throw error;
  });

const resultOf = ({ data, error, refetch }) => ({ data: isRefusal(error) ? undefined : data, error, refetch });

/** One answer of the API. */
export const useData = (path, params, options) =>
  resultOf(useQuery({ ...queryOptions('data', path, params, useOnScreen(options)), queryFn: forgettingIfRefused(() => api.get(path, params)) }));

const rowsOf = ({ pages }) => pages.flatMap((page) => page.data);

const pagesOptions = (path, params, options) => ({
  ...queryOptions('pages', path, params, options),
  queryFn: forgettingIfRefused(({ pageParam }) => api.page(path, { ...params, cursor: pageParam })),
  initialPageParam: undefined,
  getNextPageParam: (page) => page.next,
});

const LONGEST_HEAD_START_MS = 40;

/** Asks for a list ahead of its screen, and waits a moment for it. On a fast network the screen is then drawn once, whole. */
export const askAhead = (path, params, options) =>
  Promise.race([
    signInState.get().queryClient.prefetchInfiniteQuery(pagesOptions(path, params, options)),
    new Promise((resolve) => setTimeout(resolve, LONGEST_HEAD_START_MS)),
  ]);

/** A list that grows page by page: `data` is the rows so far. */
export const usePages = (path, params, options) => {
  const query = useInfiniteQuery({ ...pagesOptions(path, params, useOnScreen(options)), select: rowsOf });
  const { hasNextPage, fetchNextPage } = query;
  return { ...resultOf(query), hasMore: hasNextPage, loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }) };
};

const fetchAllRows = async (path, params, cursor) => {
  const { data, next } = await api.page(path, { ...params, limit: limits.pageRows, cursor });
  return next ? [...data, ...(await fetchAllRows(path, params, next))] : data;
};

/** Every row of a list that is short by its nature. */
export const useAllRows = (path, params, options) =>
  resultOf(useQuery({ ...queryOptions('all', path, params, useOnScreen(options)), queryFn: forgettingIfRefused(() => fetchAllRows(path, params)) }));
