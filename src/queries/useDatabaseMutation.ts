import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';

/** Mutations in one scope run one at a time, so each starts from the result of the last. */
const DATABASE_SCOPE = { id: 'database' };

export interface MutationDependencies {
  services: Services;
  queryClient: QueryClient;
}

export type DatabaseMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/** `mutate` writes to the database first and to the query cache second, so a failure changes neither. */
export function useDatabaseMutation<Variables = void, Result = void>(
  mutate: (variables: Variables, dependencies: MutationDependencies) => Promise<Result>,
): DatabaseMutation<Variables, Result> {
  const services = useServices();
  return useMutation({
    scope: DATABASE_SCOPE,
    mutationFn: (variables, { client }) => mutate(variables, { services, queryClient: client }),
  });
}
