export function useIsBlocked(): (athleteId: string) => boolean {
  return () => false;
}
