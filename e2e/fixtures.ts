import { test as base, expect } from "@playwright/test";
import { Phone } from "./phone";

/** Every test also checks that the browser's console stays clean, failed requests aside. */
export const test = base.extend<{ phone: Phone }>({
  async phone({ page }, run) {
    const complaints: string[] = [];
    page.on("pageerror", (error) => complaints.push(String(error.stack)));
    page.on("console", (message) => {
      const cutOff = message.text().includes("net::ERR_INTERNET_DISCONNECTED");
      if (["error", "warning"].includes(message.type()) && !cutOff) complaints.push(message.text());
    });
    await run(new Phone(page, String(process.env.ELSEWAY_APP_URL)));
    expect(complaints).toEqual([]);
  },
});

export { expect };
