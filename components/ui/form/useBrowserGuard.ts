/** A phone leaves a screen only through the navigator, so there is nothing more to guard. */
export function useBrowserGuard(_unsaved: boolean, _mayLeave: () => Promise<boolean>): void {}
