// Browsers have `crypto.randomUUID` already.
export {};
