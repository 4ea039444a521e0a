import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppConfig } from '@/services/config-service';
import type { AppConfig, Breed, Province } from '@/types/api';
import { queryKeys } from './query/query-keys';
import { PERSIST_ALL } from './query/query-persistence';

const APP_CONFIG_STALE_TIME_MS = 60 * 60_000;

export function useAppConfig(): UseQueryResult<AppConfig> {
  return useQuery({
    queryKey: queryKeys.appConfig,
    queryFn: getAppConfig,
    staleTime: APP_CONFIG_STALE_TIME_MS,
    ...PERSIST_ALL,
  });
}

interface Catalog {
  provinces: Province[];
  breeds: Breed[];
  getEntryName: (entry: Province | Breed) => string;
  getProvinceName: (code: string) => string;
  getBreedName: (chicken: { breed: string; breedOther?: string | null }) => string;
}

/** Provinces and breeds, with their names in the current language. */
export function useCatalog(): Catalog {
  const { data: config } = useAppConfig();
  const nameKey = useTranslation().i18n.language === 'th' ? 'nameTh' : 'nameEn';

  return useMemo(() => {
    const { provinces = [], breeds = [] } = config ?? {};
    return {
      provinces,
      breeds,
      getEntryName: (entry) => entry[nameKey],
      getProvinceName: (code) => provinces.find((entry) => entry.code === code)?.[nameKey] ?? '',
      getBreedName: ({ breed, breedOther }) =>
        breedOther ?? breeds.find((entry) => entry.code === breed)?.[nameKey] ?? '',
    };
  }, [config, nameKey]);
}
