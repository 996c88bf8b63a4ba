export function SafetyActions(_props: { athleteId: string; name?: string }) {
  return null;
}
