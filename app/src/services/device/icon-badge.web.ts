// A page has no icon to badge; the dashboard's tile shows the count.

export async function askToShowIconBadge(): Promise<void> {}

export async function showIconBadge(_count: number): Promise<void> {}
