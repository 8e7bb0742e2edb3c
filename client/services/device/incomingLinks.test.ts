import { deviceIncomingLinks } from "./incomingLinks";

let mockLatestUrl: string | null = null;
const mockListeners = new Set<(event: { url: string }) => void>();

jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL() {
    mockLatestUrl = null;
  },
  addEventListener(_eventName: string, listener: () => void) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

function openUrl(url: string) {
  mockLatestUrl = url;
  mockListeners.forEach((listener) => listener({ url }));
}

function subscribeToLinks() {
  const urls: string[] = [];
  const unsubscribe = deviceIncomingLinks.subscribe((url) => urls.push(url));
  return { urls, unsubscribe };
}

afterEach(() => {
  mockLatestUrl = null;
  mockListeners.clear();
});

it("delivers the latest URL from before the subscription, and then later URLs", () => {
  openUrl("tuckjar://widgets");
  openUrl("tuckjar://add");

  const { urls } = subscribeToLinks();
  openUrl("tuckjar://quotes");

  expect(urls).toEqual(["tuckjar://add", "tuckjar://quotes"]);
});

it("delivers nothing for a launch without a URL", () => {
  expect(subscribeToLinks().urls).toEqual([]);
});

it("does not repeat the launch URL to the next subscription", () => {
  openUrl("tuckjar://add");
  subscribeToLinks().unsubscribe();

  expect(subscribeToLinks().urls).toEqual([]);
});

it("does not repeat a later URL to the next subscription", () => {
  const { unsubscribe } = subscribeToLinks();
  openUrl("tuckjar://add");
  unsubscribe();

  expect(subscribeToLinks().urls).toEqual([]);
});

it("delivers nothing after unsubscribing", () => {
  const { urls, unsubscribe } = subscribeToLinks();

  unsubscribe();
  openUrl("tuckjar://add");

  expect(urls).toEqual([]);
});
