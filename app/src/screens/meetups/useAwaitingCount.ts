export function useAwaitingCount(): number {
  return 0;
}
