import type {
  Application,
  PeopleFilter,
  Person,
  PersonDetail,
  RatingRecord,
  Role,
} from '@adey/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as operatorApi from '../api/operator';
import { addDeskRefresh, getDeskQueryKey } from './useDeskUpdates';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const approveApplication = addDeskRefresh(operatorApi.approveApplication);
export const rejectApplication = addDeskRefresh(operatorApi.rejectApplication);
export const changeSuspension = addDeskRefresh(operatorApi.changeSuspension);
export const grantOperator = addDeskRefresh(operatorApi.grantOperator);
export const revokeOperator = addDeskRefresh(operatorApi.revokeOperator);

export function usePendingApplications(): PagedQuery<Application> {
  return usePagedQuery({
    queryKey: getDeskQueryKey('people', 'applications'),
    fetchPage: operatorApi.fetchApplications,
  });
}

export function usePeople(role: Role, filter: PeopleFilter = {}): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: getDeskQueryKey('people', role, filter),
    fetchPage: (cursor) => operatorApi.fetchPeople(role, filter, cursor),
    keepPrevious: true,
  });
}

export function usePerson(userId: string | undefined): UseQueryResult<PersonDetail> {
  return useQuery({
    queryKey: getDeskQueryKey('people', userId),
    queryFn: userId ? () => operatorApi.fetchPerson(userId) : skipToken,
  });
}

export function useReceivedRatings(userId: string): PagedQuery<RatingRecord> {
  return usePagedQuery({
    queryKey: getDeskQueryKey('people', userId, 'ratings'),
    fetchPage: (cursor) => operatorApi.fetchReceivedRatings(userId, cursor),
  });
}
