import { useQuery } from '@tanstack/react-query';

import { OBSTACLES, type Obstacle } from '../ports/Readiness';
import { useServices } from './services';
import { useAppIsVisible } from './useAppIsVisible';

/** The volume keys and the permission dialog change these with no event to listen for. */
const RECHECK_MS = 2000;

export function useObstacles(): Obstacle[] {
  const { readiness } = useServices().ports;
  const { data = [] } = useQuery({
    queryKey: ['obstacles'],
    queryFn: () => readiness.findObstacles(),
    enabled: useAppIsVisible(),
    refetchInterval: RECHECK_MS,
  });
  return OBSTACLES.filter((obstacle) => data.includes(obstacle));
}
