// A closed tab runs nothing.
export function refreshWhileClosed(): void {}
