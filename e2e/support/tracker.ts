import type { Page } from '@playwright/test';

import type { Demo } from './fixtures';

export async function reportBusPosition(
  page: Page,
  demo: Demo,
  { ageMinutes = 0, lon = 10.6162 } = {},
) {
  const form = { lat: 45.4912, lon, timestamp: Date.now() - ageMinutes * 60_000 };
  await page.request.post(`/api/v1/tracking/${demo.trips.garda.trackerSecret}`, { form });
}
