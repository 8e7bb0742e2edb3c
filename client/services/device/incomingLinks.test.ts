import { addEventListener, getInitialURL } from "expo-linking";

import { deviceIncomingLinks } from "./incomingLinks";

const mockRemoveListener = jest.fn();

jest.mock("expo-linking", () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: mockRemoveListener })),
}));

async function subscribeToLinks(launchUrl: string | null) {
  jest.mocked(getInitialURL).mockResolvedValue(launchUrl);
  const urls: string[] = [];
  const unsubscribe = deviceIncomingLinks.subscribe((url) => urls.push(url));
  await jest.runAllTimersAsync();
  return { urls, unsubscribe };
}

it("delivers the launch URL and then later URLs", async () => {
  const { urls } = await subscribeToLinks("tuckjar://add");

  jest.mocked(addEventListener).mock.lastCall?.[1]({ url: "tuckjar://quotes" });

  expect(urls).toEqual(["tuckjar://add", "tuckjar://quotes"]);
});

it("delivers nothing for a launch without a URL", async () => {
  expect((await subscribeToLinks(null)).urls).toEqual([]);
});

it("removes the native listener", async () => {
  (await subscribeToLinks(null)).unsubscribe();

  expect(mockRemoveListener).toHaveBeenCalledTimes(1);
});
