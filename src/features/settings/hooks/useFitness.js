import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useFitness() {
  return useServiceQuery(['getFitness'], ({ profile }) => profile.getFitness());
}
