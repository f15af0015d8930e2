/** Wraps `baseFetch`. While `isFaulty`, requests and responses are dropped, and requests are delivered late or twice. */
export function createUnreliableNetwork(baseFetch, random) {
  const delayedRequests = [];

  const network = {
    isFaulty: false,

    async fetch(url, request) {
      if (!network.isFaulty) return baseFetch(url, request);
      if (random.nextBoolean(0.3)) delayedRequests.push({ url, request });
      if (random.nextBoolean(0.15))
        throw new TypeError(`Dropped request to ${url}`);
      const response = await baseFetch(url, request);
      if (random.nextBoolean(0.15))
        throw new TypeError(`Dropped response from ${url}`);
      return response;
    },

    /** Delivers up to `requestCount` delayed requests, in random order. */
    async deliverDelayedRequests(requestCount) {
      for (
        let deliveredCount = 0;
        deliveredCount < requestCount && delayedRequests.length > 0;
        deliveredCount++
      ) {
        const [{ url, request }] = delayedRequests.splice(
          random.nextInteger(0, delayedRequests.length - 1),
          1,
        );
        await (await baseFetch(url, request)).text();
      }
    },
  };
  return network;
}
