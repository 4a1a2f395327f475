import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { connectionsResource } from '@/api/connections';
import { resourceQuery } from '@/api/resource';
import { comingRows, useLiveBoard } from '@/features/departures';
import { alternativeTrainAdvice } from '@/features/departures/model/rowLabels';
import { useAlternativeDeparture } from '@/features/trip/hooks/useAlternativeDeparture';
import { at, boardOf, train } from '../departures/samples';

// A screen that is not in view asks for nothing, and shows the replies that it has.
jest.mock('expo-router', () => ({ useIsFocused: () => false }));
jest.mock('@/platform/serverAddress', () => ({ SERVER_URL: '' }));

test('the board and the detail name the same connection in place of a cancelled direct train', () => {
  const cancelled = train({ due: 10, arrivesAt: at(40), cancelled: true });
  const connection = {
    id: 'with-change',
    departsAt: at(15),
    arrivesAt: at(55),
    walkBeforeMin: 0,
    walkAfterMin: 0,
    legs: [train({ due: 15 }), train({ due: 35 })],
  };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const reply = (resource, data) => client.setQueryData(resourceQuery(resource).queryKey, data);
  reply(
    { url: '/v1/stations/A/departures', params: { to: 'B' } },
    boardOf([cancelled, train({ due: 70, arrivesAt: at(100) })], { alerts: [] }),
  );
  reply(connectionsResource('A', 'B'), { feed: 'Live', connections: [connection] });

  const { result } = renderHook(
    () => [useLiveBoard('A', 'B').board, useAlternativeDeparture({ ...cancelled, toId: 'B' })],
    { wrapper: ({ children }) => createElement(QueryClientProvider, { client }, children) },
  );
  const [board, alternative] = result.current;
  expect(alternativeTrainAdvice(cancelled, comingRows(board))).toBe(
    'Take the 08:15 instead: 15 min later',
  );
  expect(alternative).toMatchObject({ departure: { connection }, extraMinutes: 15 });
});
