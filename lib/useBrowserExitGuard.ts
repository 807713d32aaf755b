/** A phone has no browser history or tab, so there is nothing to guard. */
export function useBrowserExitGuard(_isEnabled: boolean, _confirmExit: () => Promise<boolean>): void {}
