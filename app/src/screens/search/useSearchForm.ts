import type { Region } from '@jiu-jitsu/domain/schemas/regions';
import { useEffect, useState } from 'react';

import { asFailure } from '@/api/failure';
import { regionRead } from '@/api/regions';
import { useRead } from '@/hooks/useRead';
import { useSettledText } from '@/hooks/useSettledText';

export interface SearchParams {
  q?: string;
  region?: string;
}

/** The two fields, kept in step with the screen's parameters, which on the web are its address. */
export function useSearchForm(navigation: { setParams(params: SearchParams): void }, params: SearchParams | undefined) {
  const linked = { q: params?.q ?? '', regionId: params?.region || undefined };
  const typing = useSettledText(linked.q);
  // A link gives only the region's id; a choice gives all of it at once.
  const [choice, setChoice] = useState<{ id?: string; region?: Region }>({ id: linked.regionId });
  const regionId = choice.id;
  const q = typing.settled;

  const [lastLinked, setLastLinked] = useState(linked);
  if (linked.q !== lastLinked.q || linked.regionId !== lastLinked.regionId) {
    setLastLinked(linked);
    if (linked.q !== lastLinked.q && linked.q !== q) typing.settle(linked.q);
    if (linked.regionId !== lastLinked.regionId && linked.regionId !== regionId) setChoice({ id: linked.regionId });
  }
  useEffect(() => navigation.setParams({ q: q || undefined, region: regionId }), [navigation, q, regionId]);

  const lookup = useRead(regionRead, regionId ?? '', { skip: !regionId });
  const details = regionId ? lookup.currentData : undefined;
  // A link to a region that does not exist searches anywhere, as the empty field then says.
  if (regionId && asFailure(lookup.error)?.status === 404 && !lookup.isFetching) setChoice({});

  return {
    typing,
    terms: { q, region: regionId },
    region: details ?? choice.region ?? null,
    widerRegions: details?.wider ?? [],
    chooseRegion: (region: Region | null) => setChoice(region ? { id: region.id, region } : {}),
  };
}

export type SearchForm = ReturnType<typeof useSearchForm>;
