/** A phone's lists already draw their next cards on a timer. */
export function drawListsWithoutIdleWait(): void {}
