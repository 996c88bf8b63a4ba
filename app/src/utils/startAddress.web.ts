// In a browser the navigator reads the address bar by itself.
export const startAddress = undefined;

export function forgetStartAddress(): void {
  history.replaceState(null, '', '/');
}
