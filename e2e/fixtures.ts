import { test as base, expect } from "@playwright/test";
import { Phone } from "./phone";

/** What the browser itself logs when a test cuts the network or asks for an impossible route. */
const PROVOKED = /ERR_INTERNET_DISCONNECTED|status of 422/;

/** Every test also checks that the browser's console stays clean. */
export const test = base.extend<{ phone: Phone }>({
  async phone({ page }, run) {
    const complaints: string[] = [];
    page.on("pageerror", (error) => complaints.push(String(error.stack)));
    page.on("console", (message) => {
      const expected = PROVOKED.test(message.text());
      if (["error", "warning"].includes(message.type()) && !expected)
        complaints.push(message.text());
    });
    // Against a running Metro, a saved file would otherwise reload the page mid-test.
    await page.routeWebSocket(/./, () => {});
    await run(new Phone(page, String(process.env.ELSEWAY_APP_URL)));
    expect(complaints).toEqual([]);
  },
});

export { expect };
