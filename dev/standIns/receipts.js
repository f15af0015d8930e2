export const receiptFor = (productId) =>
  `dev-receipt/${productId.split(":").pop()}`;

/** The server's receipt check in development. A receipt names the lifestyle, so it outlives a change of price. */
export const acceptDevReceipt = async (receipt, productId) =>
  receipt === receiptFor(productId);
