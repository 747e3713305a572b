import { useMemo } from 'react';
import { useCatalogue, useCitiesById } from '../library/useCatalogue';
import { useStanding } from '../progress/standing';

/** Every medal: the earned ones first, in the order of their stamps. */
export function usePassport() {
  const { stamps } = useStanding();
  const { cities, query } = useCatalogue();
  const byId = useCitiesById(stamps.map(({ cityId }) => cityId));
  const { stamped, medals } = useMemo(() => {
    const stamped = stamps.flatMap(({ cityId }) => byId.get(cityId) ?? []);
    const locked = cities.filter((city) => !stamped.includes(city));
    return {
      stamped,
      medals: [...stamped, ...locked].map((city, index) => ({ city, isLocked: index >= stamped.length })),
    };
  }, [stamps, byId, cities]);
  return { count: stamps.length, stamped, medals, query };
}
